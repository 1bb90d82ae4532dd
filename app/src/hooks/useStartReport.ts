import { useRootNavigation } from '@/navigation/routes';
import type { ReportDraft } from '@/utils/reportDraft';
import { useStores } from './useRuntime';

export function useStartReport() {
  const navigation = useRootNavigation();
  const { reportDraft } = useStores();

  return function startReport(initialValues: Partial<ReportDraft> = {}) {
    reportDraft.startDraft(initialValues);
    navigation.navigate('NewReport');
  };
}
