import type {
  BasketLoad,
  MidpointAction,
  StartingState,
  TemperatureUnit,
} from './trial';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const UNIT_OPTIONS: Option<TemperatureUnit>[] = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
];

export const STARTING_STATE_LABELS: Record<StartingState, string> = {
  frozen: 'Frozen',
  refrigerated: 'Refrigerated',
  room_temp: 'Room temperature',
  other: 'Other / not noted',
};

export const BASKET_LOAD_LABELS: Record<BasketLoad, string> = {
  single_layer: 'Single layer',
  slight_overlap: 'Slight overlap',
  crowded: 'Crowded',
  other: 'Other / not noted',
};

export const MIDPOINT_ACTION_LABELS: Record<MidpointAction, string> = {
  none: 'None',
  shake: 'Shake',
  flip: 'Flip',
  rotate: 'Rotate',
  other: 'Other',
};

export function listOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  const values = Object.keys(labels) as Value[];
  return values.map(value => ({ value, label: labels[value] }));
}
