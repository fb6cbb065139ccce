import { formatListDate } from '../../domain/dates';
import { formatDuration, formatTemperature } from '../../domain/formatting';
import { SCORE_FIELDS } from '../../domain/scores';
import type { Trial, TrialStatus } from '../../domain/trial';

export const STATUS_LABELS: Record<TrialStatus, string> = {
  draft: 'Draft',
  completed: 'Completed',
};

/** Returns the accessible name of a card that shows `trial`. */
export function describeTrial(trial: Trial, today: Date): string {
  const scores = SCORE_FIELDS.filter(({ key }) => trial[key] !== null).map(
    ({ key, label }) => `${label} ${trial[key]}`,
  );
  return [
    trial.food,
    formatTemperature(trial),
    formatDuration(trial.durationSec),
    STATUS_LABELS[trial.status],
    trial.isPreferred && 'Preferred',
    ...scores,
    trial.applianceLabel,
    formatListDate(trial.createdAt, today),
  ]
    .filter(Boolean)
    .join(', ');
}
