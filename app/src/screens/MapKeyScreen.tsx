import { FACILITY_CATEGORIES } from '@waft/core';
import { View } from 'react-native';
import { InfoPage } from '@/components/layout/InfoPage';
import { CountBadge } from '@/components/pins/CountBadge';
import { PinIcon } from '@/components/pins/PinIcon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { FACILITY_CATEGORY_CONTENT, SITE_TYPE_CONTENT } from '@/content/mapLabels';
import { PENDING_PIN_OPACITY } from '@/theme/colors';
import type { PinKind } from '@/utils/pin';

interface KeyRowProps {
  kind: PinKind;
  label: string;
  description?: string;
  count?: number;
  isPending?: boolean;
}

function KeyRow({ kind, label, description, count, isPending }: KeyRowProps) {
  const pin = (
    <View
      className="h-10 w-10 items-center justify-center"
      style={{ opacity: isPending ? PENDING_PIN_OPACITY : 1 }}
    >
      <PinIcon kind={kind} size={34} />
      {count !== undefined && (
        <View className="absolute -inset-1.5">
          <CountBadge count={count} />
        </View>
      )}
    </View>
  );
  return <Row leading={pin} title={label} subtitle={description} />;
}

export function MapKeyScreen() {
  return (
    <InfoPage title="Map key">
      <RowGroup title="Circles are smell reports">
        <KeyRow kind="pleasant" label="Pleasant smell" />
        <KeyRow kind="unpleasant" label="Unpleasant smell" />
        <KeyRow kind="unpleasant" isPending label="Yours, waiting to be sent" />
      </RowGroup>
      <RowGroup title="Squares are facilities">
        {FACILITY_CATEGORIES.map((category) => (
          <KeyRow key={category} kind={category} {...FACILITY_CATEGORY_CONTENT[category]} />
        ))}
      </RowGroup>
      <RowGroup title="Hexagons are contaminated sites">
        <KeyRow kind="superfund" {...SITE_TYPE_CONTENT.superfund} />
        <KeyRow kind="brownfield" {...SITE_TYPE_CONTENT.brownfield} />
      </RowGroup>
      <RowGroup title="A number means several pins: tap it">
        <KeyRow kind="mixed_reports" count={4} label="Pleasant and unpleasant smells" />
        <KeyRow kind="other" count={5} label="Several kinds of facility" />
        <KeyRow kind="mixed_sites" count={3} label="Both kinds of site" />
      </RowGroup>
      <RowGroup title="Also on the map">
        <Row
          leading={<IconTile icon="radio-button-on-outline" tone="neutral" />}
          title="Ring and dot"
          subtitle="The area that is loaded. Distances are measured from the dot."
        />
        <Row
          leading={<IconTile icon="navigate" tone="neutral" />}
          title="Wind arrow"
          subtitle="Points the way the air is moving."
        />
      </RowGroup>
    </InfoPage>
  );
}
