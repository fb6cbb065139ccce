import { formatValue } from '../setupChanges';
import { SETUP_FIELDS } from '../setupFields';
import type { TrialSetup } from '../trial';
import { SETUP_PARSERS, type SetupInput } from './setupInput';

export type SetupInputName = Exclude<keyof SetupInput, 'promptId'>;

function getFieldKey(name: SetupInputName): keyof TrialSetup {
  switch (name) {
    case 'temperature':
      return 'temperatureValue';
    case 'duration':
      return 'durationSec';
    default:
      return name;
  }
}

/**
 * Returns the formatted value of `parent` for the form field `name`, or null
 * while `value` equals it. An invalid `value` always differs.
 */
export function findPreviousValue<Name extends SetupInputName>(
  parent: TrialSetup,
  name: Name,
  value: SetupInput[Name],
): string | null {
  const field = SETUP_FIELDS.find(({ key }) => key === getFieldKey(name))!;
  const result = SETUP_PARSERS[name](value);
  const isUnchanged =
    result.isValid &&
    field.format({ ...parent, ...result.value }) === field.format(parent);
  return isUnchanged ? null : formatValue(field, parent);
}
