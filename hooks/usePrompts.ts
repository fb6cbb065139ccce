import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRepositories } from '../contexts/RepositoriesContext';
import type { Prompt } from '../domain/prompt';
import type { PromptRepository } from '../services/promptRepository';
import { queryKeys } from '../services/queryKeys';
import { useWrite } from './useWrite';

export function usePromptsQuery(): UseQueryResult<Prompt[]> {
  const { prompts } = useRepositories();
  return useQuery({
    queryKey: queryKeys.prompts,
    queryFn: () => prompts.listPrompts(),
  });
}

export function usePromptMutations(): Omit<PromptRepository, 'listPrompts'> {
  const { prompts } = useRepositories();
  return {
    updatePrompt: useWrite(prompts.updatePrompt, [queryKeys.prompts]),
    restorePrompt: useWrite(prompts.restorePrompt, [queryKeys.prompts]),
    restoreAllPrompts: useWrite(prompts.restoreAllPrompts, [queryKeys.prompts]),
  };
}
