import type BottomSheet from '@gorhom/bottom-sheet';
import type { Area } from '@waft/core';
import { useEffect, useRef, useState } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SHEET_HANDLE_HEIGHT, ThemedSheet } from '@/components/ui/ThemedSheet';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useStores } from '@/hooks/useRuntime';
import { hasSelectedItems, PEEK_INDEX } from '@/stores/map.store';
import { NearbyList } from './NearbyList';
import { NearbySummary } from './NearbySummary';

const HALF_INDEX = 1;
const FULL_INDEX = 2;
/** The fully open sheet stops below the search pill. */
const SEARCH_ROW_HEIGHT = 58;

interface NearbySheetProps {
  area: Area;
  peekHeight: number;
  onPeekHeightChange: (height: number) => void;
}

export function NearbySheet({ area, peekHeight, onPeekHeightChange }: NearbySheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const { map } = useStores();
  const insets = useSafeAreaInsets();
  const snapIndex = useStore(map, (state) => state.nearbySheetIndex);
  const hasSelection = useStore(map, hasSelectedItems);
  const expandedIndex = useIsShortWindow() ? FULL_INDEX : HALF_INDEX;
  const isExpanded = snapIndex > PEEK_INDEX;

  // Collapses behind a detail sheet, and returns to its position when that closes.
  const displayedIndex = hasSelection ? PEEK_INDEX : snapIndex;
  // The library writes a shared value during render whenever its `index` prop changes.
  const [initialIndex] = useState(displayedIndex);
  useEffect(() => sheetRef.current?.snapToIndex(displayedIndex), [displayedIndex]);

  function toggleSheet() {
    map.setState({ nearbySheetIndex: isExpanded ? PEEK_INDEX : expandedIndex });
  }
  useBackButton(toggleSheet, isExpanded && !hasSelection);

  return (
    <ThemedSheet
      ref={sheetRef}
      index={initialIndex}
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
        className="px-4 pb-8 active:opacity-70"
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
