import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.45;

/** Pulses its placeholder shapes while content loads. */
export function Skeleton({ label, children }: PropsWithChildren<{ label: string }>) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={animatedStyle}>
      {children}
    </Animated.View>
  );
}
