import { getDistanceMiles, type Area } from '@waft/core';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import { AqiDot } from '@/components/air/AqiDot';
import { WindArrow } from '@/components/air/WindArrow';
import { PinIcon } from '@/components/pins/PinIcon';
import { SmellTile } from '@/components/report/SmellTile';
import { StrengthDots } from '@/components/report/StrengthDots';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatNoFacilitiesMessage, NO_FACILITIES_CAVEAT } from '@/content/messages';
import { formatReportTitle } from '@/content/smellTypes';
import { useAreaData } from '@/hooks/useAreaData';
import { useNow } from '@/hooks/useNow';
import {
  formatAirQualityCredit,
  formatAirQualityLayer,
  formatWindLayer,
} from '@/utils/formatConditions';
import { formatMiles } from '@/utils/formatDistance';
import { formatAge } from '@/utils/formatTime';
import type { ReportItem } from '@/utils/mapItem';
import { ShareList } from './ShareList';

const MAX_FACILITY_COUNT = 8;
const MAX_REPORT_COUNT = 5;

export function ShareDetails({ area, ownReports }: { area: Area; ownReports: ReportItem[] }) {
  const { publicLabel, facilities, unfilteredFacilityCount, wind, airQuality } = useAreaData();
  const nowMs = useNow();
  const areFacilitiesReady = facilities.status === 'ready';
  const noFacilitiesMessage =
    unfilteredFacilityCount > 0
      ? 'None in the chosen categories'
      : `${formatNoFacilitiesMessage(area.radiusMiles)}. ${NO_FACILITIES_CAVEAT}`;
  const isFiltered = areFacilitiesReady && facilities.items.length < unfilteredFacilityCount;

  return (
    <>
      <View>
        <Text size="lg" weight="bold">
          {publicLabel}
        </Text>
        <Text size="sm" color="secondary">
          Within {area.radiusMiles} miles · {format(nowMs, 'MMM d, yyyy, h:mm a')}
        </Text>
        <View className="flex-row flex-wrap gap-1 pt-2.5">
          <Pill
            label={formatWindLayer(wind, nowMs)}
            leading={wind.data && <WindArrow wind={wind.data} size={14} />}
          />
          <Pill
            label={formatAirQualityLayer(airQuality, nowMs)}
            leading={airQuality.data && <AqiDot aqi={airQuality.data.aqi} />}
          />
        </View>
      </View>
      <ShareList
        title={isFiltered ? 'Nearby facilities in chosen categories' : 'Nearby facilities'}
        items={areFacilitiesReady ? facilities.items : []}
        maxRowCount={MAX_FACILITY_COUNT}
        emptyMessage={areFacilitiesReady ? noFacilitiesMessage : 'Facilities unavailable'}
        getRow={(facility) => ({
          icon: <PinIcon kind={facility.category} size={22} />,
          label: facility.name,
          detail: formatMiles(getDistanceMiles(area, facility)),
        })}
      />
      {ownReports.length > 0 && (
        <ShareList
          title="My reports"
          items={ownReports}
          maxRowCount={MAX_REPORT_COUNT}
          getRow={(report) => ({
            icon: <SmellTile report={report} size={22} />,
            label: formatReportTitle(report),
            accessory: <StrengthDots report={report} />,
            detail: formatAge(report.observedAt, nowMs),
          })}
        />
      )}
      <View className="border-t border-border pt-3">
        <Text size="xs" color="secondary">
          <Text size="xs" weight="bold" color="link">
            Waft
          </Text>{' '}
          · Context only, not testing or a safety verdict. Reports are unverified and no facility is
          shown to be the cause. Data: EPA, NWS, GeoNames.
          {airQuality.data &&
            ` Air quality is preliminary, from ${formatAirQualityCredit(airQuality.data)}.`}
        </Text>
      </View>
    </>
  );
}
