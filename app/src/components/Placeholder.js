import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Column } from '../styles/layout';
import { colors, radius } from '../styles/theme';

/** Pulsing bars that stand where content is loading. */
export default function Placeholder({ lines = 3 }) {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (still) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  const bar = { opacity, height: 48, borderRadius: radius.field, backgroundColor: colors.border };
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: lines }, (_, index) => (
        <Animated.View key={index} style={bar} />
      ))}
    </Column>
  );
}
