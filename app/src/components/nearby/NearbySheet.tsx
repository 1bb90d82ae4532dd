import BottomSheet from '@gorhom/bottom-sheet';
import type { Area } from '@waft/core';
import { useRef, useState } from 'react';
import { Pressable } from 'react-native';
import { useBackButton } from '@/hooks/useBackButton';
import { useSheetAppearance } from '@/hooks/useSheetAppearance';
import { NearbyList } from './NearbyList';
import { NearbySummary } from './NearbySummary';

const HANDLE_HEIGHT = 24;
const PEEK_INDEX = 0;
const HALF_INDEX = 1;

interface NearbySheetProps {
  area: Area;
  peekHeight: number;
  onPeekHeightChange: (height: number) => void;
}

export function NearbySheet({ area, peekHeight, onPeekHeightChange }: NearbySheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const appearance = useSheetAppearance();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleSheet() {
    sheetRef.current?.snapToIndex(isExpanded ? PEEK_INDEX : HALF_INDEX);
  }
  useBackButton(toggleSheet, isExpanded);

  return (
    <BottomSheet
      {...appearance}
      ref={sheetRef}
      enableDynamicSizing={false}
      snapPoints={[peekHeight, '56%', '88%']}
      onChange={(index) => setIsExpanded(index > PEEK_INDEX)}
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
