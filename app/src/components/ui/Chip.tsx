import { View } from 'react-native';
import { mergeClasses } from '@/utils/mergeClasses';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, onPress }: ChipProps) {
  return (
    <SpringPressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      className="min-h-11 min-w-11 justify-center"
      onPress={onPress}
    >
      <View
        className={mergeClasses(
          'items-center rounded-full border px-2.5 py-1.5',
          isSelected ? 'border-accent bg-successTint' : 'border-inset bg-inset',
        )}
      >
        <Text size="sm" weight="semibold" color={isSelected ? 'success' : 'primary'}>
          {label}
        </Text>
      </View>
    </SpringPressable>
  );
}
