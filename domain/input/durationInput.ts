import { formatShortDuration } from '../formatting';
import { isInRange, LIMITS } from '../limits';
import type { TrialSetup } from '../trial';
import { parseWholeNumber } from './numberText';
import { acceptValue, rejectInput, type ParseResult } from './parsing';

export interface DurationInput {
  minutes: string;
  seconds: string;
}

export function parseDuration(
  input: DurationInput,
): ParseResult<Pick<TrialSetup, 'durationSec'>> {
  const minutes = parseWholeNumber(input.minutes);
  const seconds = parseWholeNumber(input.seconds);
  if (minutes === null && seconds === null) {
    return rejectInput('Enter minutes, seconds or both.');
  }
  if (Number.isNaN(minutes)) {
    return rejectInput('Enter minutes as one whole number.');
  }
  if (seconds !== null && !isInRange(seconds, { min: 0, max: 59 })) {
    return rejectInput('Enter seconds as a whole number from 0 to 59.');
  }

  const durationSec = (minutes ?? 0) * 60 + (seconds ?? 0);
  if (!isInRange(durationSec, LIMITS.durationSec)) {
    const min = formatShortDuration(LIMITS.durationSec.min);
    const max = formatShortDuration(LIMITS.durationSec.max);
    return rejectInput(`Enter a duration from ${min} to ${max}.`);
  }
  return acceptValue({ durationSec });
}
