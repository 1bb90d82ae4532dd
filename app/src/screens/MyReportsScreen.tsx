import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AgencyNotice } from '@/components/diary/AgencyNotice';
import { EmptyDiary } from '@/components/diary/EmptyDiary';
import { OwnReportCard } from '@/components/diary/OwnReportCard';
import { RemoveReportSheet } from '@/components/diary/RemoveReportSheet';
import { SwipeToRemove } from '@/components/diary/SwipeToRemove';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SMELL_TYPE_CONTENT } from '@/content/smellTypes';
import { useDiaryExport } from '@/hooks/useDiaryExport';
import { useDiarySync } from '@/hooks/useDiarySync';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useRuntime';
import { useShowReportOnMap } from '@/hooks/useShowReportOnMap';
import type { OwnReport } from '@/stores/ownReports.store';
import { buildDiaryRows, type DiaryRow } from '@/utils/buildDiaryRows';
import { createReportItem, OWN_CONTRIBUTOR_ID } from '@/utils/mapItem';

export function MyReportsScreen() {
  const stores = useStores();
  const reports = useStore(stores.ownReports);
  const nowMs = useNow();
  const showReportOnMap = useShowReportOnMap();
  const { exportDiary, isExporting } = useDiaryExport();
  const { syncNow } = useDiarySync();
  const [reportToRemove, setReportToRemove] = useState<OwnReport | null>(null);
  const rows = useMemo(() => buildDiaryRows(reports.values(), nowMs), [reports, nowMs]);

  useFocusEffect(useCallback(() => void syncNow(), [syncNow]));

  function openReport(report: OwnReport) {
    showReportOnMap(report);
    stores.map.selectItems([createReportItem(report, OWN_CONTRIBUTOR_ID)], 'street');
  }

  function renderRow({ item: row }: { item: DiaryRow }) {
    if (typeof row === 'string') return <SectionTitle title={row} className="pb-2 pt-3" />;
    const confirmRemoval = () => setReportToRemove(row);
    return (
      <View className="pb-2">
        {/* The key closes a swiped row when the list recycles it for another report. */}
        <SwipeToRemove
          key={row.id}
          label={`Remove ${SMELL_TYPE_CONTENT[row.smellType].label} report`}
          onRemove={confirmRemoval}
        >
          <OwnReportCard report={row} onPress={() => openReport(row)} onRemove={confirmRemoval} />
        </SwipeToRemove>
      </View>
    );
  }

  return (
    <Screen className="bg-canvas">
      <ScreenHeader
        title="My reports"
        trailing={
          rows.length > 0 && (
            <IconButton
              icon="download-outline"
              label="Export as a spreadsheet"
              isBusy={isExporting}
              onPress={exportDiary}
            />
          )
        }
      />
      {rows.length === 0 ? (
        <EmptyDiary />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          renderItem={renderRow}
          ListHeaderComponent={AgencyNotice}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 32 }}
        />
      )}
      {reportToRemove && (
        <RemoveReportSheet report={reportToRemove} onClose={() => setReportToRemove(null)} />
      )}
    </Screen>
  );
}
