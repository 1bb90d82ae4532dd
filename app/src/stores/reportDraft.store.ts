import { createStore } from 'zustand';
import { createReportDraft, type ReportDraft } from '@/utils/reportDraft';

/** The New report form. It is a store because the pin placement screen writes to it too. */
export function createReportDraftStore(createUuid: () => string) {
  const store = createStore(() => createReportDraft(createUuid()));
  return {
    ...store,
    startDraft: (initialValues: Partial<ReportDraft>) =>
      store.setState({ ...createReportDraft(createUuid()), ...initialValues }, true),
  };
}
