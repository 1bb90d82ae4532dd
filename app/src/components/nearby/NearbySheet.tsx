import type { Area } from '@waft/core';
import { Pressable, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SHEET_HANDLE_HEIGHT, ThemedSheet } from '@/components/ui/ThemedSheet';
import { useBackButton } from '@/hooks/useBackButton';
import { useStores } from '@/hooks/useRuntime';
import { PEEK_INDEX } from '@/stores/map.store';
import { NearbyList } from './NearbyList';
import { NearbySummary } from './NearbySummary';

const HALF_INDEX = 1;
const FULL_INDEX = 2;
/** In a shorter window, at the default text size, the half-open sheet shows no row. */
const HALF_SHEET_MIN_WINDOW_HEIGHT = 660;
/** The fully open sheet stops below the search pill. */
const SEARCH_ROW_HEIGHT = 58;

interface NearbySheetProps {
  area: Area;
  peekHeight: number;
  onPeekHeightChange: (height: number) => void;
}

export function NearbySheet({ area, peekHeight, onPeekHeightChange }: NearbySheetProps) {
  const { map } = useStores();
  const insets = useSafeAreaInsets();
  const snapIndex = useStore(map, (state) => state.nearbySheetIndex);
  const hasSelection = useStore(map, (state) => state.selectedItems.length > 0);
  const { height, fontScale } = useWindowDimensions();
  const expandedIndex =
    height / fontScale >= HALF_SHEET_MIN_WINDOW_HEIGHT ? HALF_INDEX : FULL_INDEX;
  const isExpanded = snapIndex > PEEK_INDEX;

  function toggleSheet() {
    map.setState({ nearbySheetIndex: isExpanded ? PEEK_INDEX : expandedIndex });
  }
  useBackButton(toggleSheet, isExpanded && !hasSelection);

  return (
    <ThemedSheet
      // Collapses behind a detail sheet, and returns to its position when that closes.
      index={hasSelection ? PEEK_INDEX : snapIndex}
      // The library ignores a change of `index` during its mount animation.
      animateOnMount={false}
      enableDynamicSizing={false}
      topInset={insets.top + SEARCH_ROW_HEIGHT}
      snapPoints={[peekHeight, '66%', '100%']}
      onChange={(index) => {
        if (!hasSelection) map.setState({ nearbySheetIndex: Math.max(index, PEEK_INDEX) });
      }}
    >
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        accessibilityHint="Shows or hides the list of what is nearby"
        // The bottom padding keeps the text clear of the raised + button.
        className="px-4 pb-6 active:opacity-70"
        onLayout={(event) =>
          onPeekHeightChange(SHEET_HANDLE_HEIGHT + event.nativeEvent.layout.height)
        }
        onPress={toggleSheet}
      >
        <NearbySummary />
      </Pressable>
      <NearbyList area={area} />
    </ThemedSheet>
  );
}
