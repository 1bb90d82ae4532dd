import { onlineManager } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '@waft/core';
import { Mutex } from 'async-mutex';
import type { Stores } from '@/stores/loadStores';
import {
  getActionId,
  getReportId,
  type OutboxAction,
  type OutboxCall,
  type SendFailure,
} from '@/stores/outbox.store';
import { getRefusalReason, type ApiService } from './api.service';
import { saveCallResult } from './saveCallResult';
import { StorageWriteError } from './storage.service';

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Sends queued submits, flags and removals one at a time, in order, until each is answered. */
export function createOutboxService(stores: Stores, api: ApiService) {
  const { outbox, identity } = stores;
  const sendMutex = new Mutex();
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function enqueueCall(call: OutboxCall): Promise<void> {
    const id = getActionId(call.name, getReportId(call));
    const action = { id, call, uid: identity.getState().uid, wasAttempted: false };
    return outbox.update((actions) =>
      actions.some((queued) => queued.id === id) ? actions : [...actions, action],
    );
  }

  function cancelUnattemptedSubmit(reportId: string): Promise<void> {
    const id = getActionId('submitReport', reportId);
    return outbox.update((actions) =>
      actions.filter((action) => action.id !== id || action.wasAttempted),
    );
  }

  /** Returns the refusal reason, or null on success. Rejects when the call must be retried. */
  async function sendCall({ name, request }: OutboxCall): Promise<SendFailure | null> {
    try {
      await api.callFunction(name, request);
      return null;
    } catch (error) {
      const refusalReason = getRefusalReason(error);
      if (refusalReason === null) throw error;
      return refusalReason;
    }
  }

  /** The result is saved first: after a crash in between, the call is repeated, which is safe. */
  async function settleAction({ id, call }: OutboxAction, failure: SendFailure | null) {
    await saveCallResult(stores, call, failure);
    await outbox.update((actions) => actions.filter((action) => action.id !== id));
  }

  async function sendAction(action: OutboxAction) {
    const uid = await api.signIn();
    if (action.uid !== null && action.uid !== uid) return settleAction(action, 'uid_changed');

    await outbox.update((actions) =>
      actions.map((queued) =>
        queued.id === action.id ? { ...queued, uid, wasAttempted: true } : queued,
      ),
    );
    const wasCancelled = !outbox.getState().some(({ id }) => id === action.id);
    if (!wasCancelled) await settleAction(action, await sendCall(action.call));
  }

  function getNextAction(): OutboxAction | undefined {
    const canSend = !isStopped && onlineManager.isOnline() && !identity.getState().isResetPending;
    return canSend ? outbox.getState()[0] : undefined;
  }

  function scheduleRetry() {
    if (isStopped) return;
    retryTimer = setTimeout(() => void flushActions(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** Resolves when the outbox is empty or the next action has to wait. Never rejects. */
  function flushActions(): Promise<void> {
    return sendMutex.runExclusive(async () => {
      clearTimeout(retryTimer);
      try {
        for (let action = getNextAction(); action; action = getNextAction()) {
          await sendAction(action);
          retryDelayMs = INITIAL_RETRY_DELAY_MS;
        }
      } catch (error) {
        // Any other error shows as "Pending".
        if (error instanceof StorageWriteError) stores.toast.showSaveError();
        scheduleRetry();
      }
    });
  }

  /** Waits for the action in flight, and sends nothing until `task` settles. */
  function runWhilePaused(task: () => Promise<void>): Promise<void> {
    return sendMutex.runExclusive(task);
  }

  function stopSending() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { enqueueCall, cancelUnattemptedSubmit, flushActions, runWhilePaused, stopSending };
}

export type OutboxService = ReturnType<typeof createOutboxService>;
