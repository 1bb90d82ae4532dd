import { cva, type VariantProps } from 'class-variance-authority';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { SHADOWS } from '@/theme/colors';
import type { IconName } from '@/theme/fonts';
import { Icon } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

const getCircleClasses = cva('items-center justify-center rounded-full', {
  variants: {
    variant: {
      floating: 'h-11 w-11 border border-border bg-background',
      subtle: 'h-8 w-8 bg-inset',
      plain: 'h-11 w-11',
    },
  },
});

interface IconButtonProps
  extends
    VariantProps<typeof getCircleClasses>,
    Pick<SpringPressableProps, 'containerClassName' | 'onPress'> {
  icon: IconName;
  label: string;
  hasIndicator?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'floating',
  hasIndicator = false,
  isBusy = false,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      className="h-11 w-11 items-center justify-center"
      {...props}
    >
      <View
        className={getCircleClasses({ variant })}
        style={variant === 'floating' && { boxShadow: SHADOWS.floating }}
      >
        {isBusy ? (
          <ActivityIndicator color={colors.link} />
        ) : (
          <Icon name={icon} size={variant === 'subtle' ? 18 : 22} />
        )}
        {hasIndicator && (
          <View className="absolute -right-0.5 -top-0.5 h-3.5 w-3.5 rounded-full border-2 border-background bg-fab" />
        )}
      </View>
    </SpringPressable>
  );
}
