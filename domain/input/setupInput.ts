import { padTwoDigits } from '../formatting';
import type { Prompt } from '../prompt';
import type {
  BasketLoad,
  MidpointAction,
  StartingState,
  TemperatureUnit,
  Trial,
  TrialSetup,
} from '../trial';
import { parseDuration, type DurationInput } from './durationInput';
import { acceptValue, createTextParser, type FieldParsers } from './parsing';
import { parsePreheat, type PreheatInput } from './preheatInput';
import { parseTemperature, type TemperatureInput } from './temperatureInput';

/** The trial form's values as typed. Form snapshots store this shape. */
export interface SetupInput {
  food: string;
  applianceLabel: string;
  sourceNote: string;
  temperature: TemperatureInput;
  duration: DurationInput;
  amount: string;
  startingState: StartingState | null;
  preheat: PreheatInput;
  basketLoad: BasketLoad | null;
  midpointAction: MidpointAction;
  midpointNote: string;
  /** Has no control; it is a form value so that a snapshot restores it. */
  promptId: string | null;
}

export type SetupOutput = TrialSetup & Pick<Trial, 'promptId'>;

export const SETUP_PARSERS: FieldParsers<SetupInput, SetupOutput> = {
  food: createTextParser('food', 'Enter the food.'),
  applianceLabel: createTextParser('applianceLabel'),
  sourceNote: createTextParser('sourceNote'),
  temperature: parseTemperature,
  duration: parseDuration,
  amount: createTextParser('amount'),
  startingState: value => acceptValue({ startingState: value ?? 'other' }),
  preheat: parsePreheat,
  basketLoad: value => acceptValue({ basketLoad: value ?? 'other' }),
  midpointAction: midpointAction => acceptValue({ midpointAction }),
  midpointNote: createTextParser('midpointNote'),
  promptId: promptId => acceptValue({ promptId }),
};

/** `prompt` fills the food and the source note, and never a cooking value. */
export function createBlankSetupInput(
  unit: TemperatureUnit,
  prompt?: Prompt,
): SetupInput {
  return {
    food: prompt?.title ?? '',
    applianceLabel: '',
    sourceNote: prompt?.hint ?? '',
    temperature: { text: '', unit },
    duration: { minutes: '', seconds: '' },
    amount: '',
    startingState: null,
    preheat: { isEnabled: false, minutes: '' },
    basketLoad: null,
    midpointAction: 'none',
    midpointNote: '',
    promptId: prompt?.id ?? null,
  };
}

export function createSetupInput(trial: SetupOutput): SetupInput {
  return {
    food: trial.food,
    applianceLabel: trial.applianceLabel,
    sourceNote: trial.sourceNote,
    temperature: {
      text: String(trial.temperatureValue),
      unit: trial.temperatureUnit,
    },
    duration: {
      minutes: String(Math.floor(trial.durationSec / 60)),
      seconds: padTwoDigits(trial.durationSec % 60),
    },
    amount: trial.amount,
    startingState: trial.startingState,
    preheat: {
      isEnabled: trial.preheat,
      minutes: String(trial.preheatMin ?? ''),
    },
    basketLoad: trial.basketLoad,
    midpointAction: trial.midpointAction,
    midpointNote: trial.midpointNote,
    promptId: trial.promptId,
  };
}
