import type { FailureSwitches } from './standIns/failureSwitches';

export interface PreviewOptions {
  /** `?sample` or `?sample=<name>` */
  sampleName: string | null;
  /** `?trials=<count>` */
  generatedTrialCount: number | null;
  /** `?fail=open,read,write,stall` */
  failures: FailureSwitches;
  /** `?textScale=<factor>` */
  textScale: number;
  /** `?tablet` */
  isTablet: boolean;
}

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const parameters = new URLSearchParams(queryString);
  const failingOperations = parameters.get('fail')?.split(',') ?? [];
  return {
    sampleName: parameters.has('sample')
      ? parameters.get('sample') || 'kitchen'
      : null,
    generatedTrialCount: parameters.has('trials')
      ? Number(parameters.get('trials'))
      : null,
    failures: {
      open: failingOperations.includes('open'),
      read: failingOperations.includes('read'),
      write: failingOperations.includes('write'),
      stall: failingOperations.includes('stall'),
    },
    textScale: Number(parameters.get('textScale') ?? 1),
    isTablet: parameters.has('tablet'),
  };
}
