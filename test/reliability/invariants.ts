import { buildLineage } from '../../domain/lineage';
import { getFoodKey } from '../../domain/text';

function listPreferredViolations(trials) {
  const preferredTrials = trials.filter(trial => trial.isPreferred);
  const foodKeys = preferredTrials.map(trial => getFoodKey(trial.food));
  return [
    new Set(foodKeys).size < foodKeys.length &&
      'A food key has several preferred trials',
    preferredTrials.some(trial => trial.status !== 'completed') &&
      'A draft is preferred',
  ];
}

/** A parent that is always older than its child also rules out a cycle. */
function listLineageViolations(rootTrialId, members) {
  const hasOlderParent = trial =>
    members.some(
      ({ id, sequence }) =>
        id === trial.parentTrialId && sequence < trial.sequence,
    );
  const shownIds = buildLineage(members).map(node => node.trial.id);
  const memberIds = members.map(trial => trial.id);
  return [
    members[0].id !== rootTrialId &&
      `Root ${rootTrialId} is not the oldest member of its lineage`,
    members.some(trial => trial.parentTrialId && !hasOlderParent(trial)) &&
      `A parent is not an older member of lineage ${rootTrialId}`,
    members
      .slice(1)
      .some(trial => !trial.parentTrialId && !trial.hasDeletedParent) &&
      `A clone in lineage ${rootTrialId} has neither a parent nor a marker`,
    shownIds.sort().join() !== memberIds.sort().join() &&
      `Lineage ${rootTrialId} does not show each member once`,
  ];
}

/** Returns one message per broken invariant. `trials` is the list, newest first. */
export function listViolations(trials) {
  const oldestFirst = [...trials].reverse();
  const rootTrialIds = new Set(trials.map(trial => trial.rootTrialId));
  return [
    ...listPreferredViolations(trials),
    ...[...rootTrialIds].flatMap(rootTrialId =>
      listLineageViolations(
        rootTrialId,
        oldestFirst.filter(trial => trial.rootTrialId === rootTrialId),
      ),
    ),
  ].filter(Boolean);
}
