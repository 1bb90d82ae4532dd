import BottomSheet from '@gorhom/bottom-sheet';
import type { Area } from '@waft/core';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';
import { useBackButton } from '@/hooks/useBackButton';
import { useStores } from '@/hooks/useRuntime';
import { useSheetAppearance } from '@/hooks/useSheetAppearance';
import { PEEK_INDEX } from '@/stores/map.store';
import { NearbyList } from './NearbyList';
import { NearbySummary } from './NearbySummary';

const HANDLE_HEIGHT = 24;
const HALF_INDEX = 1;

interface NearbySheetProps {
  area: Area;
  peekHeight: number;
  onPeekHeightChange: (height: number) => void;
}

export function NearbySheet({ area, peekHeight, onPeekHeightChange }: NearbySheetProps) {
  const { map } = useStores();
  const snapIndex = useStore(map, (state) => state.nearbySheetIndex);
  const hasSelection = useStore(map, (state) => state.selectedItems.length > 0);
  const appearance = useSheetAppearance();
  const isExpanded = snapIndex > PEEK_INDEX;

  function toggleSheet() {
    map.setState({ nearbySheetIndex: isExpanded ? PEEK_INDEX : HALF_INDEX });
  }
  useBackButton(toggleSheet, isExpanded && !hasSelection);

  return (
    <BottomSheet
      {...appearance}
      // Collapses behind a detail sheet, and returns to its position when that closes.
      index={hasSelection ? PEEK_INDEX : snapIndex}
      enableDynamicSizing={false}
      snapPoints={[peekHeight, '56%', '88%']}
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
        onLayout={(event) => onPeekHeightChange(HANDLE_HEIGHT + event.nativeEvent.layout.height)}
        onPress={toggleSheet}
      >
        <NearbySummary />
      </Pressable>
      <NearbyList area={area} />
    </BottomSheet>
  );
}
