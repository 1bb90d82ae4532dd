import type { Coordinates } from '@waft/core';
import type { PropsWithChildren } from 'react';
import { PinIcon } from '@/components/pins/PinIcon';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useLinking } from '@/hooks/useLinking';
import { formatOffset } from '@/utils/formatDistance';
import type { FacilityItem, SiteItem } from '@/utils/mapItem';
import { getPinKind, getRecordTypeLabel } from '@/utils/pin';
import { DetailLine } from './DetailLine';
import { DetailSheet } from './DetailSheet';

interface RecordSheetProps {
  record: FacilityItem | SiteItem;
  origin: Coordinates;
  disclaimer: string;
}

/** The layout that Facility detail and Site detail share. */
export function RecordSheet({
  record,
  origin,
  disclaimer,
  children,
}: PropsWithChildren<RecordSheetProps>) {
  const { openLink } = useLinking();
  return (
    <DetailSheet
      icon={<PinIcon kind={getPinKind(record)} size={48} />}
      title={record.name}
      subtitle={`${getRecordTypeLabel(record)} · ${formatOffset(origin, record)}`}
    >
      <DetailLine
        icon={<Icon name="location-outline" color="secondary" />}
        text={record.address || 'No address on record'}
      />
      <Notice message={disclaimer} />
      {children}
      <Button
        variant="outline"
        icon="open-outline"
        label="View EPA record"
        onPress={() => openLink(record.recordUrl)}
      />
    </DetailSheet>
  );
}
