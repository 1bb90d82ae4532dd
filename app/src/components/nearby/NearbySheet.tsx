import type { Area } from '@waft/core';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SHEET_HANDLE_HEIGHT, ThemedSheet } from '@/components/ui/ThemedSheet';
import { useBackButton } from '@/hooks/useBackButton';
import { useStores } from '@/hooks/useRuntime';
import { PEEK_INDEX } from '@/stores/map.store';
import { NearbyList } from './NearbyList';
import { NearbySummary } from './NearbySummary';

const HALF_INDEX = 1;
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
  const isExpanded = snapIndex > PEEK_INDEX;

  function toggleSheet() {
    map.setState({ nearbySheetIndex: isExpanded ? PEEK_INDEX : HALF_INDEX });
  }
  useBackButton(toggleSheet, isExpanded && !hasSelection);

  return (
    <ThemedSheet
      // Collapses behind a detail sheet, and returns to its position when that closes.
      index={hasSelection ? PEEK_INDEX : snapIndex}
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
