import { useMutation } from '@tanstack/react-query';
import { MAX_NOTE_LENGTH } from '@waft/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import {
  RESET_UNFINISHED_MESSAGE,
  SAVE_FAILED_MESSAGE,
  SEND_FAILURE_MESSAGES,
} from '@/content/messages';
import { useRootNavigation } from '@/navigation/routes';
import { isQueued } from '@/stores/outbox.store';
import type { OwnReport } from '@/stores/ownReports.store';
import { convertDraftToReport, isNoteTooLong, type ReportDraft } from '@/utils/reportDraft';
import type { ReportLocation } from './useReportLocation';
import { useRuntime } from './useRuntime';

/** Its `message` is shown to the user. */
class DraftError extends Error {}

function getErrorMessage(error: Error): string {
  return error instanceof DraftError ? error.message : SAVE_FAILED_MESSAGE;
}

export function useSubmitDraft(draft: ReportDraft, location: ReportLocation) {
  const { stores, reportService } = useRuntime();
  const navigation = useRootNavigation();

  async function submitDraft({ smellType, ...values }: ReportDraft): Promise<OwnReport> {
    if (stores.identity.getState().isResetPending) throw new DraftError(RESET_UNFINISHED_MESSAGE);
    if (!smellType) throw new DraftError('Choose what you smell.');
    if (isNoteTooLong(values.note))
      throw new DraftError(`Shorten your note to ${MAX_NOTE_LENGTH} characters.`);
    const coordinates = await location.waitForCoordinates();
    if (!navigation.isFocused()) throw new DraftError('You discarded it.');
    if (!coordinates) throw new DraftError('Place a pin on the map to say where you smell it.');

    const nowMs = Date.now();
    stores.clock.setState({ nowMs });
    const report = {
      ...convertDraftToReport({ ...values, smellType }, coordinates, nowMs),
      placeLabel: location.placeLabel,
    };
    await reportService.submitReport(report);

    const failure = stores.ownReports.getState().get(report.id)?.failure;
    if (!failure) return report;
    // An open form still holds the values. Once it is closed, the report stays as "Not sent".
    if (navigation.isFocused()) await stores.ownReports.deleteReport(report.id);
    throw new DraftError(SEND_FAILURE_MESSAGES[failure]);
  }

  const mutation = useMutation({
    mutationFn: submitDraft,
    onSuccess: (report) => {
      void notificationAsync(NotificationFeedbackType.Success);
      stores.toast.showToast(
        isQueued(stores.outbox.getState(), 'submitReport', report.id)
          ? {
              tone: 'warning',
              message: 'Pending. It’s saved and will be sent when you’re online.',
            }
          : { tone: 'success', message: 'Your report is on the map. Thank you!' },
      );
    },
    onError: (error) => {
      void notificationAsync(NotificationFeedbackType.Error);
      if (!navigation.isFocused())
        stores.toast.showToast({
          tone: 'error',
          message: `Report not sent. ${getErrorMessage(error)}`,
        });
    },
  });

  return {
    submit: () => mutation.mutate(draft),
    submittedReport: mutation.data ?? null,
    isSubmitting: mutation.isPending,
    // Any edit produces a new draft object, which clears the message.
    errorMessage:
      mutation.error && mutation.variables === draft ? getErrorMessage(mutation.error) : null,
  };
}
