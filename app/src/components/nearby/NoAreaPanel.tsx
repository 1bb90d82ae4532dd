import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SheetHeadline } from '@/components/ui/SheetHeadline';
import { useRootNavigation } from '@/navigation/routes';
import { SHADOWS } from '@/theme/colors';

interface NoAreaPanelProps {
  isOutsideCoverage: boolean;
  onHeightChange: (height: number) => void;
}

export function NoAreaPanel({ isOutsideCoverage, onHeightChange }: NoAreaPanelProps) {
  const navigation = useRootNavigation();
  return (
    <View
      className="absolute inset-x-0 bottom-0 gap-3 rounded-t-sheet bg-background px-4 pb-9 pt-5"
      style={{ boxShadow: SHADOWS.sheet }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      {isOutsideCoverage ? (
        <SheetHeadline
          title="Waft has no data here"
          subtitle="Move the map back to the US, or search for a place."
        />
      ) : (
        <SheetHeadline
          title="Where do you smell it?"
          subtitle="Search or zoom in to see facilities, wind and neighbors’ reports."
        />
      )}
      <Button
        variant="outline"
        icon="search-outline"
        label="Find a place"
        onPress={() => navigation.navigate('Search')}
      />
    </View>
  );
}
