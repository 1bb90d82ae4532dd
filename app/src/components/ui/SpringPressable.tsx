import { selectionAsync } from 'expo-haptics';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING_CONFIG = { damping: 22, stiffness: 420, mass: 0.7 };
const PRESSED_SCALE_REDUCTION = 0.04;
const PRESSED_OPACITY_REDUCTION = 0.2;

export interface SpringPressableProps extends Omit<PressableProps, 'onPress'> {
  /** Classes that size or position the element within its parent. */
  containerClassName?: string;
  onPress: () => void;
}

/** The base of every touch target: a spring on press and a haptic tick. */
export function SpringPressable({ containerClassName, onPress, ...props }: SpringPressableProps) {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_REDUCTION }],
  }));

  return (
    <View className={containerClassName}>
      <Animated.View style={animatedStyle}>
        <Pressable
          role="button"
          onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
          onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
          onPress={() => {
            void selectionAsync();
            onPress();
          }}
          {...props}
        />
      </Animated.View>
    </View>
  );
}
