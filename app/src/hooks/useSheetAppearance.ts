import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { SHADOWS } from '@/theme/colors';
import { useTheme } from './useTheme';

export function useSheetAppearance(): Partial<BottomSheetProps> {
  const { colors } = useTheme();
  return {
    // VoiceOver otherwise reads the whole sheet as one element.
    accessible: false,
    backgroundStyle: {
      backgroundColor: colors.background,
      borderRadius: 24,
      boxShadow: SHADOWS.sheet,
    },
    handleIndicatorStyle: { backgroundColor: colors.border, width: 40 },
  };
}
