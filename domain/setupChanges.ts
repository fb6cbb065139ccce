import { SETUP_FIELDS, type SetupField } from './setupFields';
import type { TrialSetup } from './trial';

/** A change with a longer value is summarized by its label alone. */
const MAX_QUOTED_LENGTH = 30;

interface SetupChange {
  key: SetupField['key'];
  /** For example "Temp 200→190 °C". */
  summary: string;
}

/** Like `field.format`, with a word in place of a blank value. */
export function formatValue(field: SetupField, setup: TrialSetup): string {
  return field.format(setup) || 'blank';
}

function describeChange(
  field: SetupField,
  before: TrialSetup,
  after: TrialSetup,
): SetupChange {
  const label = field.shortLabel ?? field.label;
  const from =
    field.formatBefore?.(before, after) ?? formatValue(field, before);
  const to = formatValue(field, after);
  const isQuotable = Math.max(from.length, to.length) <= MAX_QUOTED_LENGTH;
  return {
    key: field.key,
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
