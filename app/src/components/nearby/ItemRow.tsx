import type { Coordinates } from '@waft/core';
import { memo } from 'react';
import { PinIcon } from '@/components/pins/PinIcon';
import { ReportRow } from '@/components/report/ReportRow';
import { PressableRow } from '@/components/ui/PressableRow';
import { useStores } from '@/hooks/useRuntime';
import { formatOffset } from '@/utils/formatDistance';
import type { MapItem } from '@/utils/mapItem';
import { getPinKind, getRecordTypeLabel } from '@/utils/pin';

export const ItemRow = memo(function ItemRow({
  item,
  origin,
}: {
  item: MapItem;
  origin: Coordinates;
}) {
  const { map } = useStores();
  const offset = formatOffset(origin, item);
  const selectItem = () => map.selectItems([item], 'street');

  if (item.layer === 'report')
    return <ReportRow report={item} offset={offset} onPress={selectItem} />;
  return (
    <PressableRow
      leading={<PinIcon kind={getPinKind(item)} size={40} />}
      title={item.name}
      subtitle={`${getRecordTypeLabel(item)} · ${offset}`}
      onPress={selectItem}
    />
  );
});
