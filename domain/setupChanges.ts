import { SETUP_FIELDS, type SetupField } from './setupFields';
import type { TrialSetup } from './trial';

/** A change with a longer value is summarized by its label alone. */
const MAX_QUOTED_LENGTH = 30;

export interface SetupChange {
  key: SetupField['key'];
  /** The formatted earlier value, or "blank". */
  previousValue: string;
  /** For example "Temp 200→190 °C". */
  summary: string;
}

function describeChange(
  field: SetupField,
  before: TrialSetup,
  after: TrialSetup,
): SetupChange {
  const label = field.shortLabel ?? field.label;
  const previousValue = field.format(before) || 'blank';
  const from = field.formatBefore?.(before, after) ?? previousValue;
  const to = field.format(after) || 'blank';
  const isQuotable = Math.max(from.length, to.length) <= MAX_QUOTED_LENGTH;
  return {
    key: field.key,
    previousValue,
    summary: isQuotable ? `${label} ${from}→${to}` : `${label} changed`,
  };
}

/** Lists the fields entered differently, including a change of unit alone. */
export function listSetupChanges(
  before: TrialSetup,
  after: TrialSetup,
): SetupChange[] {
  return SETUP_FIELDS.filter(
    field => field.format(before) !== field.format(after),
  ).map(field => describeChange(field, before, after));
}
