import { isInRange, LIMITS } from '../limits';
import type { TrialSetup } from '../trial';
import { parseWholeNumber } from './numberText';
import { acceptValue, rejectInput, type ParseResult } from './parsing';

export interface PreheatInput {
  isEnabled: boolean;
  minutes: string;
}

export function parsePreheat(
  input: PreheatInput,
): ParseResult<Pick<TrialSetup, 'preheat' | 'preheatMin'>> {
  const preheatMin = input.isEnabled ? parseWholeNumber(input.minutes) : null;
  if (preheatMin !== null && !isInRange(preheatMin, LIMITS.preheatMin)) {
    const { min, max } = LIMITS.preheatMin;
    return rejectInput(`Enter whole minutes from ${min} to ${max}.`);
  }
  return acceptValue({ preheat: input.isEnabled, preheatMin });
}
