import type { Coordinates } from '@waft/core';
import { useState } from 'react';
import { View } from 'react-native';
import { ItemRow } from '@/components/nearby/ItemRow';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { formatOffset } from '@/utils/formatDistance';
import type { MapItem } from '@/utils/mapItem';
import { getClusterLabel } from '@/utils/pin';
import { DetailSheet } from './DetailSheet';

const PAGE_SIZE = 50;

interface ItemListSheetProps {
  items: MapItem[];
  firstItem: MapItem;
  origin: Coordinates;
}

/** Lists the items of a cluster that zooming cannot separate. */
export function ItemListSheet({ items, firstItem, origin }: ItemListSheetProps) {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <DetailSheet
      icon={<IconTile icon="albums-outline" tone="neutral" />}
      title={getClusterLabel(firstItem.layer, items.length)}
      subtitle={`At this spot · ${formatOffset(origin, firstItem)}`}
    >
      <View className="border-t border-border pt-1">
        {items.slice(0, rowCount).map((item) => (
          <ItemRow key={item.id} item={item} origin={origin} />
        ))}
      </View>
      {items.length > rowCount && (
        <Button
          variant="outline"
          label="Show more"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </DetailSheet>
  );
}
