import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { MAX_LISTED_REPORT_COUNT, type Area } from '@waft/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LAYER_TITLES } from '@/content/mapLabels';
import { getItemLayer, useAreaData } from '@/hooks/useAreaData';
import { useSettings } from '@/hooks/useSettings';
import { isLayerEnabled } from '@/stores/settings.store';
import { formatCount, formatNumber } from '@/utils/formatNumber';
import { MAP_LAYERS, type MapItem, type MapLayer } from '@/utils/mapItem';
import { ItemRow } from './ItemRow';
import { NearbyListPlaceholder } from './NearbyListPlaceholder';
import { ReportFilterChips } from './ReportFilterChips';

export function NearbyList({ area }: { area: Area }) {
  const areaData = useAreaData();
  const { settings } = useSettings();
  const [selectedLayer, setSelectedLayer] = useState<MapLayer>('report');
  const { status, items } = getItemLayer(areaData, selectedLayer);

  const hasReportsToFilter = settings.showReports && areaData.weekReports.length > 0;

  const options = MAP_LAYERS.map((layer) => {
    const itemLayer = getItemLayer(areaData, layer);
    // A layer that is off, loading or failed shows no count, which would read as 0.
    const hasCount = itemLayer.status === 'ready' && isLayerEnabled(settings, layer);
    return {
      value: layer,
      label: hasCount
        ? `${LAYER_TITLES[layer]} ${formatNumber(itemLayer.items.length)}`
        : LAYER_TITLES[layer],
    };
  });

  const header = (
    <View className="gap-1 pb-1">
      <View className="z-10">
        <SegmentedControl
          options={options}
          selectedValue={selectedLayer}
          onSelect={setSelectedLayer}
        />
      </View>
      {selectedLayer === 'report' && hasReportsToFilter && (
        <View className="-mx-4">
          <ReportFilterChips />
        </View>
      )}
      {selectedLayer === 'report' && areaData.areReportsTruncated && (
        <Notice message={`Showing the newest ${formatCount(MAX_LISTED_REPORT_COUNT, 'report')}.`} />
      )}
    </View>
  );

  return (
    <BottomSheetFlatList
      data={status === 'ready' ? items : []}
      keyExtractor={(item: MapItem) => item.id}
      renderItem={({ item }: { item: MapItem }) => <ItemRow item={item} origin={area} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<NearbyListPlaceholder layer={selectedLayer} />}
      windowSize={5}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 36 }}
    />
  );
}
