import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { mergeClasses } from '@/utils/mergeClasses';
import { PressableRow } from './PressableRow';
import type { RowProps } from './Row';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 160;

interface SwitchRowProps extends Omit<RowProps, 'trailing'> {
  isOn: boolean;
  onToggle: () => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onToggle, ...props }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));

  const track = (
    <View
      className={mergeClasses('w-12 flex-row rounded-full p-0.5', isOn ? 'bg-fab' : 'bg-control')}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-inverse" />
      </Animated.View>
    </View>
  );
  return (
    <PressableRow
      role="switch"
      aria-checked={isOn}
      trailing={track}
      onPress={onToggle}
      {...props}
    />
  );
}
