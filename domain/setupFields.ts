import {
  formatDuration,
  formatPreheat,
  formatQuantity,
  formatShortDuration,
  formatSigned,
  formatTemperature,
} from './formatting';
import {
  BASKET_LOAD_LABELS,
  MIDPOINT_ACTION_LABELS,
  STARTING_STATE_LABELS,
} from './options';
import { getTemperatureDifference } from './temperature';
import type { TrialSetup } from './trial';

export interface SetupField {
  key: keyof TrialSetup;
  label: string;
  /** Replaces `label` in a change summary. */
  shortLabel?: string;
  /** Returns the value as entered, or '' when it was left blank. */
  format: (setup: TrialSetup) => string;
  /** Replaces `format` for the left side of "before→after". */
  formatBefore?: (before: TrialSetup, after: TrialSetup) => string;
  /** Returns the signed difference b − a, or null when there is no number. */
  formatDifference?: (a: TrialSetup, b: TrialSetup) => string | null;
  /** Replaces the comparison of formatted values. */
  isEquivalent?: (a: TrialSetup, b: TrialSetup) => boolean;
}

/** Drives Detail, Compare, the lineage and the clone form's change summary. */
export const SETUP_FIELDS: SetupField[] = [
  { key: 'food', label: 'Food', format: setup => setup.food },
  {
    key: 'applianceLabel',
    label: 'Appliance',
    format: setup => setup.applianceLabel,
  },
  {
    key: 'sourceNote',
    label: 'Source note',
    format: setup => setup.sourceNote,
  },
  {
    key: 'temperatureValue',
    label: 'Temp',
    format: formatTemperature,
    formatBefore: (before, after) =>
      before.temperatureUnit === after.temperatureUnit
        ? String(before.temperatureValue)
        : formatTemperature(before),
    formatDifference: (a, b) =>
      formatQuantity(
        formatSigned(getTemperatureDifference(a, b)),
        `°${a.temperatureUnit}`,
      ),
    isEquivalent: (a, b) => getTemperatureDifference(a, b) === 0,
  },
  {
    key: 'durationSec',
    label: 'Duration',
    format: setup => formatDuration(setup.durationSec),
    formatDifference: (a, b) =>
      formatSigned(b.durationSec - a.durationSec, formatShortDuration),
  },
  { key: 'amount', label: 'Amount', format: setup => setup.amount },
  {
    key: 'startingState',
    label: 'Starting state',
    shortLabel: 'Start',
    format: setup => STARTING_STATE_LABELS[setup.startingState],
  },
  {
    key: 'preheat',
    label: 'Preheat',
    format: formatPreheat,
    formatDifference: (a, b) =>
      a.preheatMin === null || b.preheatMin === null
        ? null
        : formatQuantity(formatSigned(b.preheatMin - a.preheatMin), 'min'),
  },
  {
    key: 'basketLoad',
    label: 'Basket load',
    shortLabel: 'Basket',
    format: setup => BASKET_LOAD_LABELS[setup.basketLoad],
  },
  {
    key: 'midpointAction',
    label: 'Midpoint action',
    shortLabel: 'Midpoint',
    format: setup => MIDPOINT_ACTION_LABELS[setup.midpointAction],
  },
  {
    key: 'midpointNote',
    label: 'Midpoint note',
    format: setup => setup.midpointNote,
  },
];
