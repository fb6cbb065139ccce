import clsx from 'clsx';
import { Text, type TextProps } from 'react-native';
import { typeScale, type TextSize } from '../theme/typography';

const VARIANTS = {
  display: { size: 'display', classes: 'font-serif text-display' },
  metric: { size: 'metric', classes: 'font-serif text-metric' },
  heading: { size: 'heading', classes: 'font-serif text-heading' },
  subheading: { size: 'subheading', classes: 'font-serif text-subheading' },
  button: { size: 'button', classes: 'font-sans-bold text-button' },
  body: { size: 'body', classes: 'font-sans text-body' },
  bodyStrong: { size: 'body', classes: 'font-sans-semibold text-body' },
  caption: { size: 'caption', classes: 'font-sans text-caption' },
  label: { size: 'caption', classes: 'font-sans-semibold text-caption' },
  badge: { size: 'small', classes: 'font-sans-bold text-small' },
  overline: {
    size: 'small',
    classes: 'font-sans-bold text-small uppercase tracking-overline',
  },
} satisfies Record<string, { size: TextSize; classes: string }>;

const COLORS = {
  foreground: 'text-foreground',
  'foreground-muted': 'text-foreground-muted',
  background: 'text-background',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type TextColor = keyof typeof COLORS;
type TextVariant = keyof typeof VARIANTS;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export default function AppText({
  variant = 'body',
  color = 'foreground',
  className,
  ...textProps
}: AppTextProps) {
  const { size, classes } = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={typeScale[size].maxScale}
      className={clsx(classes, COLORS[color], className)}
      {...textProps}
    />
  );
}
