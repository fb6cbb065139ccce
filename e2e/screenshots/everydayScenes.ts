import { scrollToEnd, type Scene } from './scene';

const DRAFT_CARD = /^Wings, 190/;
const PREFERRED_CARD = /^Wings, 200.*Preferred/;
const SIBLING_CARD = /^Wings, 200.*Completed, Browning/;

export const EVERYDAY_SCENES: Record<string, Scene> = {
  firstTrial: {
    query: '',
    run: async (preview, capture) => {
      await capture('list-empty');
      await preview.press('Custom trial');
      await capture('form-new');
      await preview.fill({ Temperature: '400', Seconds: '75' });
      await preview.press('Save as draft');
      await capture('form-errors');
      await preview.fill({
        Food: 'Wings',
        Temperature: '200',
        Minutes: '22',
        Seconds: '',
      });
      await preview.press(/^Starting state/);
      await capture('form-picker');
      await preview.press('Done');
      await preview.choose('Preheat Yes');
      await scrollToEnd(preview);
      await capture('form-end');
      await preview.press('Back');
      await capture('dialog-discard');
      await preview.press('Keep editing');
      await preview.reloadAfterSnapshot();
      await preview.getButton('Continue').waitFor();
      await capture('list-recovery');
      await preview.press('Custom trial');
      await capture('dialog-recovery');
      await preview.press('Continue', 'Save as draft');
      await capture('detail-draft');
      await preview.press('Compare with…');
      await capture('picker-empty');
      await preview.press('Back', 'Complete');
      await preview.choose('Browning 4', 'Crispness 5');
      await capture('result-form');
      await preview.choose('Center texture 4');
      await preview.setFailures({ write: true });
      await preview.press('Complete');
      await capture('result-save-failed');
    },
  },
  list: {
    query: 'sample',
    run: async (preview, capture) => {
      await capture('list');
      await preview.longPress(DRAFT_CARD);
      await preview.press(PREFERRED_CARD);
      await capture('list-selection');
      await preview.press('End selection');
      await preview.fill({ 'Search food or appliance': 'okra' });
      await capture('list-no-match');
      await preview.press('Clear search', 'New trial');
      await preview.fill({ Food: 'Fr' });
      await capture('form-suggestions');
    },
  },
  emptyFilter: {
    query: 'sample=siblings',
    run: async (preview, capture) => {
      await preview.choose('Preferred');
      await capture('list-empty-filter');
    },
  },
  detail: {
    query: 'sample',
    run: async (preview, capture) => {
      await preview.press(PREFERRED_CARD);
      await capture('detail');
      await scrollToEnd(preview);
      await capture('detail-end');
      await preview.press('View lineage');
      await capture('lineage');
      await preview.press('Back', 'Compare with…');
      await capture('picker');
      await preview.getCards().first().click();
      await capture('compare');
      await preview.page.getByRole('checkbox').click();
      await capture('compare-differences');
      await preview.press('Back', 'Clone');
      await preview.fill({ Temperature: '190' });
      await capture('form-clone');
      await preview.press('Back');
      await capture('dialog-keep-draft');
      await preview.press('Delete draft', 'Delete');
      await capture('dialog-delete');
      await preview.setFailures({ write: true });
      await preview.press('Delete trial');
      await capture('dialog-failed');
      await preview.press('Cancel', 'Back', SIBLING_CARD, 'Mark preferred');
      await capture('dialog-replace');
      await preview.press('Cancel', 'Edit result');
      await capture('result-edit');
    },
  },
  promptsAndSettings: {
    query: 'sample',
    run: async (preview, capture) => {
      await preview.press('Prompts', 'Edit Chicken nuggets');
      await preview.fill({ Hint: 'The big bag from the corner shop' });
      await capture('prompt-editor');
      await preview.press('Save');
      await capture('prompts');
      await preview.press('Frozen fries');
      await capture('form-prompt');
      await preview.press('Back', 'Back', 'Settings');
      await capture('settings');
      await preview.press('Restore all prompts');
      await capture('dialog-restore-prompts');
      await preview.press('Cancel', 'Reset all data');
      await capture('dialog-reset-1');
      await preview.press('Continue');
      await preview.fill({ 'Type RESET to confirm': 'RES' });
      await capture('dialog-reset-2');
    },
  },
};
