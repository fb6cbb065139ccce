import { StyleSheet } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS } from '../theme/motion';
import { shadows } from '../theme/shadows';
import { fontFamilies, typeScale } from '../theme/typography';
import { usePalette } from '../theme/usePalette';

const DISPLAY_DURATION_MS = 4000;

export default function FlashMessageHost() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <FlashMessage
      floating
      position="top"
      statusBarHeight={insets.top}
      duration={DISPLAY_DURATION_MS}
      animated={!isMotionReduced}
      animationDuration={ANIMATION_DURATION_MS}
      style={[styles.message, { backgroundColor: palette.foreground }]}
      titleStyle={[styles.title, { color: palette.background }]}
      titleProps={{ maxFontSizeMultiplier: typeScale.body.maxScale }}
    />
  );
}

const styles = StyleSheet.create({
  message: {
    ...shadows.floating,
    borderRadius: 20,
    marginTop: 4,
    minHeight: 0,
  },
  title: {
    fontFamily: fontFamilies['sans-semibold'],
    fontSize: typeScale.body.fontSize,
    lineHeight: typeScale.body.lineHeight,
  },
});
