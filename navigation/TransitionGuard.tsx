import { useFocusEffect } from '@react-navigation/native';
import clsx from 'clsx';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SCREEN_TRANSITION_MS } from '../theme/motion';
import { useRootNavigation } from './useRootNavigation';

interface TransitionGuardProps {
  children: ReactNode;
}

/**
 * Ignores touches while a screen enters or leaves. Primary buttons share one
 * position, so the second tap of a double tap would press the next screen's.
 */
export default function TransitionGuard({ children }: TransitionGuardProps) {
  const navigation = useRootNavigation();
  const [isTransitioning, setIsTransitioning] = useState(() =>
    navigation.canGoBack(),
  );

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(
        () => setIsTransitioning(false),
        SCREEN_TRANSITION_MS,
      );
      return () => {
        clearTimeout(timeoutId);
        setIsTransitioning(true);
      };
    }, []),
  );

  // After a swipe back, the transition has ended before the screen gains focus.
  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing) {
          setIsTransitioning(false);
        }
      }),
    [navigation],
  );

  return (
    <View
      collapsable={false}
      className={clsx('flex-1', isTransitioning && 'pointer-events-none')}
    >
      {children}
    </View>
  );
}
