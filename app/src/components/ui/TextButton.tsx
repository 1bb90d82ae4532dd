import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/fonts';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  onPress: () => void;
}

export function TextButton({ label, icon, color = 'link', onPress }: TextButtonProps) {
  return (
    <SpringPressable
      aria-label={label}
      containerClassName="max-w-full"
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5"
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text size="sm" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </SpringPressable>
  );
}
