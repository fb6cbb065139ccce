import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';

/**
 * Wraps a repository write so that success invalidates `affectedKeys`. The
 * returned function resolves as soon as the write does, without waiting for
 * queries to reload, and rejects when the write fails.
 */
export function useWrite<Arguments extends unknown[], Result>(
  write: (...args: Arguments) => Promise<Result>,
  affectedKeys: QueryKey[],
): (...args: Arguments) => Promise<Result> {
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (args: Arguments) => write(...args),
    onSuccess: () => {
      affectedKeys.forEach(queryKey =>
        queryClient.invalidateQueries({ queryKey }),
      );
    },
  });
  return (...args) => mutateAsync(args);
}
