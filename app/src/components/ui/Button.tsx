import { cva, type VariantProps } from 'class-variance-authority';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/fonts';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const getButtonClasses = cva(
  'min-h-[52px] flex-row items-center justify-center gap-2 rounded-full px-6 py-2',
  {
    variants: {
      variant: {
        filled: 'bg-button',
        outline: 'border border-border bg-card',
        danger: 'bg-danger',
      },
      isDisabled: { true: 'opacity-50', false: 'opacity-100' },
    },
  },
);

interface ButtonProps extends Pick<VariantProps<typeof getButtonClasses>, 'variant'> {
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  isDisabled = false,
  isBusy = false,
  onPress,
}: ButtonProps) {
  const { colors } = useTheme();
  const color = variant === 'outline' ? 'primary' : 'inverse';
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={getButtonClasses({ variant, isDisabled })}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </SpringPressable>
  );
}
