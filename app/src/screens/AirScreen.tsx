import { COVERAGE_MESSAGE } from '@waft/core';
import { ScrollView } from 'react-native';
import { AirQualityCard } from '@/components/air/AirQualityCard';
import { ReportChartsCard } from '@/components/air/ReportChartsCard';
import { WindCard } from '@/components/air/WindCard';
import { WindHistoryCard } from '@/components/air/WindHistoryCard';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useAreaData } from '@/hooks/useAreaData';
import { useNow } from '@/hooks/useNow';
import { useRootNavigation } from '@/navigation/routes';
import { formatOfflineMessage } from '@/utils/formatTime';

export function AirScreen() {
  const navigation = useRootNavigation();
  const { area, label, isOutsideCoverage, isOffline, loadedAtMs, wind, airQuality } = useAreaData();
  const nowMs = useNow();

  return (
    <Screen className="bg-canvas">
      <ScreenHeader title="Air" subtitle={area ? label : undefined} />
      {area && !isOutsideCoverage ? (
        <ScrollView contentContainerClassName="gap-3 px-4 pb-9 pt-1">
          {isOffline && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message={formatOfflineMessage(loadedAtMs, nowMs)}
            />
          )}
          <WindCard layer={wind} />
          <AirQualityCard layer={airQuality} />
          {wind.status !== 'none_nearby' && <WindHistoryCard center={area} />}
          <ReportChartsCard radiusMiles={area.radiusMiles} />
        </ScrollView>
      ) : (
        <ScrollView contentContainerClassName="grow justify-center pb-9">
          <EmptyState
            icon="leaf-outline"
            title={isOutsideCoverage ? 'Waft has no data here' : 'Choose a place first'}
            message={
              isOutsideCoverage
                ? COVERAGE_MESSAGE
                : 'Wind, air quality and report charts follow the place on your map.'
            }
            action={{ label: 'Find a place', onPress: () => navigation.navigate('Search') }}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
