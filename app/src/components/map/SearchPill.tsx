import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { COMPACT_MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { SEARCH_PLACEHOLDER } from '@/content/messages';
import { useRootNavigation } from '@/navigation/routes';
import { SHADOWS } from '@/theme/colors';

export function SearchPill({ placeLabel }: { placeLabel: string | null }) {
  const navigation = useRootNavigation();
  return (
    <SpringPressable
      aria-label={placeLabel ? `Search. Showing ${placeLabel}` : 'Search'}
      containerClassName="flex-1"
      className="h-11 flex-row items-center gap-2 rounded-full border border-border bg-background px-4"
      style={{ boxShadow: SHADOWS.floating }}
      onPress={() => navigation.navigate('Search')}
    >
      <Icon name="search-outline" size={18} color="secondary" />
      <Text
        weight="medium"
        color={placeLabel ? 'primary' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        className="flex-1"
      >
        {placeLabel ?? SEARCH_PLACEHOLDER}
      </Text>
    </SpringPressable>
  );
}
