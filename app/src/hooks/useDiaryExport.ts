import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { buildDiaryCsv } from '@/utils/buildDiaryCsv';
import { sortNewestFirst } from '@/utils/buildDiaryRows';
import { useRuntime } from './useRuntime';

export function useDiaryExport() {
  const { stores, dependencies } = useRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: () => {
      const csv = buildDiaryCsv(sortNewestFirst(stores.ownReports.getState().values()));
      return dependencies.sharing.shareCsvFile(
        `waft-smell-diary-${format(Date.now(), 'yyyy-MM-dd')}.csv`,
        csv,
      );
    },
    onError: () =>
      stores.toast.showToast({
        tone: 'error',
        message: 'Couldn’t export your reports. Try again.',
      }),
  });
  return { exportDiary: mutate, isExporting: isPending };
}
