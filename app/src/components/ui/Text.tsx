import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { mergeClasses } from '@/utils/mergeClasses';

export const MAX_FONT_SCALE = 2;
/** For headings and for controls that float over the map. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

const getTextClasses = cva('', {
  variants: {
    size: {
      xs: 'text-xs',
      sm: 'text-sm',
      base: 'text-base',
      lg: 'text-lg tracking-[-0.2px]',
      xl: 'text-xl tracking-[-0.5px]',
      '2xl': 'text-2xl tracking-[-0.8px]',
    },
    weight: {
      normal: 'font-normal',
      medium: 'font-medium',
      semibold: 'font-semibold',
      bold: 'font-bold',
    },
  },
  defaultVariants: { size: 'base', weight: 'normal' },
});

interface TextProps extends NativeTextProps, VariantProps<typeof getTextClasses> {
  color?: ColorName;
}

export function Text({ size, weight, color = 'primary', className, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const isHeading = size === 'xl' || size === '2xl';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      className={mergeClasses(getTextClasses({ size, weight }), className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
