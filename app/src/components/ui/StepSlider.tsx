import Slider from '@react-native-community/slider';
import { selectionAsync } from 'expo-haptics';
import { useTheme } from '@/hooks/useTheme';

interface StepSliderProps {
  label: string;
  value: number;
  valueText: string;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onChange: (value: number) => void;
}

export function StepSlider({ label, valueText, onChange, ...props }: StepSliderProps) {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.fab}
      style={{ height: 44 }}
      onValueChange={(value) => {
        if (value === props.value) return;
        void selectionAsync();
        onChange(value);
      }}
      {...props}
    />
  );
}
