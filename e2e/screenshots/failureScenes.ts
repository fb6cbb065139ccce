import type { Scene } from './scene';

function createLaunchScene(query: string, name: string): Scene {
  return { query, run: (_preview, capture) => capture(name) };
}

export const FAILURE_SCENES: Record<string, Scene> = {
  openFailure: createLaunchScene('fail=open', 'error-storage'),
  newerSchema: createLaunchScene('schemaVersion=99', 'error-newer-schema'),
  readFailure: createLaunchScene('fail=read', 'error-read'),
  loading: createLaunchScene('fail=stall', 'list-loading'),
  renderError: {
    query: 'sample',
    run: async (preview, capture) => {
      await preview.getCards().first().waitFor();
      // Settings formats a count. React logs the error that this provokes.
      await preview.page.evaluate(
        'Number.prototype.toLocaleString = null; console.error = () => {}; undefined',
      );
      await preview.pressButtons('Settings');
      await capture('error-render');
    },
  },
  deletedTrial: {
    query: 'sample',
    run: async (preview, capture) => {
      await preview.pressButtons(
        /^Wings, 190/,
        'Compare with…',
        /^Wings.*Preferred/,
      );
      await preview.pressButtons(/^Trial B/, 'Delete', 'Delete trial');
      await capture('list-trial-deleted');
    },
  },
};
