import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import type { Option } from '../domain/options';
import AppText from './AppText';

const SELECTED_STYLES = {
  neutral: { background: 'bg-foreground', color: 'background' },
  primary: { background: 'bg-primary', color: 'on-primary' },
} as const;

interface SegmentedControlProps<Value> {
  /** Prefixes each segment's accessible name, as in "Browning 4". */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  tone?: keyof typeof SELECTED_STYLES;
  /** Off by default: on the phone, growing segments widen the whole control. */
  isFullWidth?: boolean;
}

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  tone = 'neutral',
  isFullWidth = false,
}: SegmentedControlProps<Value>) {
  const selectedStyle = SELECTED_STYLES[tone];
  return (
    <View
      role="radiogroup"
      className="flex-row rounded-input bg-surface-muted p-0.5"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={`${label} ${option.label}`}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 min-w-12 p-0.5 active:opacity-60',
              isFullWidth && 'grow',
            )}
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-xl px-2',
                isSelected && selectedStyle.background,
              )}
            >
              <AppText
                variant="button"
                color={isSelected ? selectedStyle.color : 'foreground-muted'}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
