import type { FailureSwitches } from './standIns/failureSwitches';

export interface PreviewOptions {
  /** `?sample` or `?sample=<name>` */
  sampleName: string | null;
  /** `?trials=<count>` */
  generatedTrialCount: number | null;
  /** `?fail=open,read,write,stall` */
  failures: FailureSwitches;
  /** `?schemaVersion=<version>` */
  schemaVersion: number | null;
  /** `?textScale=<factor>` */
  textScale: number;
  /** `?tablet` */
  isTablet: boolean;
}

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const parameters = new URLSearchParams(queryString);
  const failingOperations = parameters.get('fail')?.split(',') ?? [];
  const getNumber = (name: string) =>
    parameters.has(name) ? Number(parameters.get(name)) : null;
  return {
    sampleName: parameters.has('sample')
      ? parameters.get('sample') || 'kitchen'
      : null,
    generatedTrialCount: getNumber('trials'),
    schemaVersion: getNumber('schemaVersion'),
    failures: {
      open: failingOperations.includes('open'),
      read: failingOperations.includes('read'),
      write: failingOperations.includes('write'),
      stall: failingOperations.includes('stall'),
    },
    textScale: getNumber('textScale') ?? 1,
    isTablet: parameters.has('tablet'),
  };
}
