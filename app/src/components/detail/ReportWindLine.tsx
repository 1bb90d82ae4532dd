import { getCompassPoint, type Wind } from '@waft/core';
import { View } from 'react-native';
import { WindArrow } from '@/components/air/WindArrow';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { useWindHistory } from '@/hooks/useWindHistory';
import { formatWindSpeed } from '@/utils/formatConditions';
import type { ReportItem } from '@/utils/mapItem';
import { findWindAtTime } from '@/utils/windHistory';
import { DetailLine } from './DetailLine';

function describeWind(wind: Wind): string {
  if (wind.state === 'calm') return 'calm';
  const origin =
    wind.state === 'directional' ? `from ${getCompassPoint(wind.directionDeg)}` : 'variable';
  return `${origin}, ${formatWindSpeed(wind)}`;
}

export function ReportWindLine({
  report,
  storedWind,
}: {
  report: ReportItem;
  storedWind: Wind | null;
}) {
  const history = useWindHistory(storedWind ? null : report);
  const wind = storedWind ?? findWindAtTime(history.data ?? [], report.observedAt);

  if (wind)
    return (
      <DetailLine
        icon={<WindArrow wind={wind} size={18} />}
        text={`Wind then: ${describeWind(wind)}`}
      />
    );
  if (history.status !== 'loading')
    return (
      <DetailLine
        icon={<Icon name="help-circle-outline" color="secondary" />}
        text="Wind then: unknown"
      />
    );
  return (
    <Skeleton label="Loading the wind at that time">
      <View className="my-[3px] h-[15px] w-3/5 rounded-full bg-border" />
    </Skeleton>
  );
}
