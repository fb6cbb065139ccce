import type { ViewStyle } from 'react-native';

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(33, 24, 19, 0.06)' },
  floating: { boxShadow: '0 6px 18px rgba(90, 34, 13, 0.3)' },
} satisfies Record<string, ViewStyle>;
