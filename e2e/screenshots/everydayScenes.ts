import { scrollToEnd, type Scene } from './scene';

const DRAFT_CARD = /^Wings, 190/;
const PREFERRED_CARD = /^Wings, 200.*Preferred/;
const SIBLING_CARD = /^Wings, 200.*Completed, Browning/;

export const EVERYDAY_SCENES: Record<string, Scene> = {
  firstTrial: {
    query: '',
    run: async (preview, capture) => {
      await capture('list-empty');
      await preview.pressButtons('Custom trial');
      await capture('form-new');
      await preview.fillInputs({ Temperature: '400', Seconds: '75' });
      await preview.pressButtons('Save as draft');
      await capture('form-errors');
      await preview.fillInputs({
        Food: 'Wings',
        Temperature: '200',
        Minutes: '22',
        Seconds: '',
      });
      await preview.pressButtons(/^Starting state/);
      await capture('form-picker');
      await preview.pressButtons('Done');
      await preview.selectRadios('Preheat Yes');
      await scrollToEnd(preview);
      await capture('form-end');
      await preview.pressButtons('Back');
      await capture('dialog-discard');
      await preview.pressButtons('Keep editing');
      await preview.reloadAfterSnapshot();
      await preview.getButton('Continue').waitFor();
      await capture('list-recovery');
      await preview.pressButtons('Custom trial');
      await capture('dialog-recovery');
      await preview.pressButtons('Continue', 'Save as draft');
      await capture('detail-draft');
      await preview.pressButtons('Compare with…');
      await capture('picker-empty');
      await preview.pressButtons('Back', 'Complete');
      await preview.selectRadios('Browning 4', 'Crispness 5');
      await capture('result-form');
      await preview.selectRadios('Center texture 4');
      await preview.setFailures({ write: true });
      await preview.pressButtons('Complete');
      await capture('result-save-failed');
    },
  },
  list: {
    query: 'sample',
    run: async (preview, capture) => {
      await capture('list');
      await preview.longPressButton(DRAFT_CARD);
      await preview.pressButtons(PREFERRED_CARD);
      await capture('list-selection');
      await preview.pressButtons('End selection');
      await preview.fillInputs({ 'Search food or appliance': 'okra' });
      await capture('list-no-match');
      await preview.pressButtons('Clear search', 'New trial');
      await preview.fillInputs({ Food: 'Fr' });
      await capture('form-suggestions');
    },
  },
  emptyFilter: {
    query: 'sample=siblings',
    run: async (preview, capture) => {
      await preview.selectRadios('Preferred');
      await capture('list-empty-filter');
    },
  },
  detail: {
    query: 'sample',
    run: async (preview, capture) => {
      await preview.pressButtons(PREFERRED_CARD);
      await capture('detail');
      await scrollToEnd(preview);
      await capture('detail-end');
      await preview.pressButtons('View lineage');
      await capture('lineage');
      await preview.pressButtons('Back', 'Compare with…');
      await capture('picker');
      await preview.getCards().first().click();
      await capture('compare');
      await preview.page.getByRole('checkbox').click();
      await capture('compare-differences');
      await preview.pressButtons('Back', 'Clone');
      await preview.fillInputs({ Temperature: '190' });
      await capture('form-clone');
      await preview.pressButtons('Back');
      await capture('dialog-keep-draft');
      await preview.pressButtons('Delete draft', 'Delete');
      await capture('dialog-delete');
      await preview.setFailures({ write: true });
      await preview.pressButtons('Delete trial');
      await capture('dialog-failed');
      await preview.pressButtons(
        'Cancel',
        'Back',
        SIBLING_CARD,
        'Mark preferred',
      );
      await capture('dialog-replace');
      await preview.pressButtons('Cancel', 'Edit result');
      await capture('result-edit');
    },
  },
  promptsAndSettings: {
    query: 'sample',
    run: async (preview, capture) => {
      await preview.pressButtons('Prompts', 'Edit Chicken nuggets');
      await preview.fillInputs({ Hint: 'The big bag from the corner shop' });
      await capture('prompt-editor');
      await preview.pressButtons('Save');
      await capture('prompts');
      await preview.pressButtons('Frozen fries');
      await capture('form-prompt');
      await preview.pressButtons('Back', 'Back', 'Settings');
      await capture('settings');
      await preview.pressButtons('Restore all prompts');
      await capture('dialog-restore-prompts');
      await preview.pressButtons('Cancel', 'Reset all data');
      await capture('dialog-reset-1');
      await preview.pressButtons('Continue');
      await preview.fillInputs({ 'Type RESET to confirm': 'RES' });
      await capture('dialog-reset-2');
    },
  },
};
