import { scrollToEnd, type Scene } from './scene';

function createLineageScene(sampleName: string, cardIndex: number): Scene {
  return {
    query: `sample=${sampleName}`,
    run: async (preview, capture) => {
      // A card is mounted only once the list has scrolled near it.
      for (let index = 0; index < cardIndex; index++) {
        await preview.getCards().nth(index).scrollIntoViewIfNeeded();
      }
      await preview.getCards().nth(cardIndex).click();
      await preview.pressButtons('View lineage');
      await capture(`lineage-${sampleName}`);
    },
  };
}

export const EXTREME_SCENES: Record<string, Scene> = {
  longText: {
    query: 'sample=long',
    run: async (preview, capture) => {
      await capture('long-list');
      await preview.pressButtons(/3:00:00/);
      await capture('long-detail');
      await scrollToEnd(preview);
      await capture('long-detail-end');
      await preview.pressButtons('View lineage');
      await capture('long-lineage');
      await preview.pressButtons('Back', 'Compare with…', /00:30/);
      await capture('long-compare');
      await preview.pressButtons('Back', 'Back', /00:30/, 'Edit');
      await capture('long-form');
    },
  },
  chain: createLineageScene('chain', 2),
  siblings: createLineageScene('siblings', 2),
  branches: createLineageScene('branches', 4),
};
