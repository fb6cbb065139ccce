import type { TextColor } from './AppText';

/** A tinted background and the color that is readable on it. */
export const TONES = {
  neutral: { background: 'bg-surface-muted', color: 'foreground' },
  primary: { background: 'bg-primary-muted', color: 'primary' },
  success: { background: 'bg-success-muted', color: 'success' },
  warning: { background: 'bg-warning-muted', color: 'warning' },
  danger: { background: 'bg-danger-muted', color: 'danger' },
} satisfies Record<string, { background: string; color: TextColor }>;

export type Tone = keyof typeof TONES;
