import { buildTrial } from '../test/factories';
import { buildLineage, getInheritedAdjustment } from './lineage';

/** `parentIds` maps each trial ID to its parent's, oldest trial first. */
function buildNodes(parentIds) {
  return buildLineage(
    Object.entries(parentIds).map(([id, parentTrialId]) =>
      buildTrial({ id, parentTrialId }),
    ),
  );
}

function listIndentedIds(parentIds) {
  return buildNodes(parentIds).map(
    node => '-'.repeat(node.depth) + node.trial.id,
  );
}

function createChain(length) {
  return Object.fromEntries(
    Array.from({ length }, (_, index) => [
      `trial${index}`,
      index === 0 ? null : `trial${index - 1}`,
    ]),
  );
}

describe('buildLineage', () => {
  test('the newest child continues the line and older ones branch off', () => {
    expect(listIndentedIds({ a: null, b: 'a', c: 'a', d: 'a' })).toEqual([
      'a',
      '-b',
      '-c',
      'd',
    ]);
  });

  test('a branch keeps its descendants together', () => {
    expect(
      listIndentedIds({ a: null, b: 'a', c: 'a', d: 'b', e: 'b', f: 'c' }),
    ).toEqual(['a', '-b', '--d', '-e', 'c', 'f']);
  });

  test('the children of a deleted root are top-level, oldest first', () => {
    expect(listIndentedIds({ b: null, c: null, d: 'b' })).toEqual([
      'b',
      'd',
      'c',
    ]);
  });

  test('a node knows its parent and its position in the tree', () => {
    expect(buildNodes({ a: null, b: 'a', c: 'a' })).toMatchObject([
      { parent: null, startsBranch: false, hasChildren: true },
      { parent: { id: 'a' }, startsBranch: true, hasChildren: false },
      { parent: { id: 'a' }, startsBranch: false, hasChildren: false },
    ]);
  });

  test.each([50, 2000, 50000])('a chain of %d has no indentation', length => {
    const chain = createChain(length);

    expect(listIndentedIds(chain)).toEqual(Object.keys(chain));
  });

  test('no members give no nodes', () => {
    expect(buildLineage([])).toEqual([]);
  });
});

describe('getInheritedAdjustment', () => {
  const parent = buildTrial({ nextAdjustment: 'Shake twice' });

  test("a draft inherits its parent's next adjustment", () => {
    expect(getInheritedAdjustment(buildTrial(), parent)).toBe('Shake twice');
  });

  test('a completed trial inherits nothing', () => {
    const trial = buildTrial({ status: 'completed' });

    expect(getInheritedAdjustment(trial, parent)).toBe('');
  });

  test('a draft whose original parent was deleted inherits nothing', () => {
    const trial = buildTrial({ hasDeletedParent: true });

    expect(getInheritedAdjustment(trial, parent)).toBe('');
  });

  test('an original inherits nothing', () => {
    expect(getInheritedAdjustment(buildTrial(), null)).toBe('');
  });
});
