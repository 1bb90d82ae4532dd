import { CALLABLE_CONTRACT, refusalReasonSchema } from '@waft/core';
import { z } from 'zod';
import { loadPersistedStore } from './loadPersistedStore';

const outboxCallSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('submitReport'), request: CALLABLE_CONTRACT.submitReport.request }),
  z.object({ name: z.literal('flagReport'), request: CALLABLE_CONTRACT.flagReport.request }),
  z.object({ name: z.literal('removeReport'), request: CALLABLE_CONTRACT.removeReport.request }),
]);

const outboxActionSchema = z.object({
  id: z.string(),
  call: outboxCallSchema,
  /** The only uid that may send the action. Null when it was queued before the first sign-in. */
  uid: z.string().nullable(),
  /** True once the server may have received the call. */
  wasAttempted: z.boolean(),
});

/** A refusal by the server, or `uid_changed` when the action's uid is no longer signed in. */
export const sendFailureSchema = z.enum([...refusalReasonSchema.options, 'uid_changed']);

export type OutboxCall = z.infer<typeof outboxCallSchema>;
export type OutboxAction = z.infer<typeof outboxActionSchema>;
export type SendFailure = z.infer<typeof sendFailureSchema>;

export function getReportId(call: OutboxCall): string {
  return call.name === 'submitReport' ? call.request.id : call.request.reportId;
}

/** The outbox holds at most one action for each callable and report. */
export function getActionId(name: OutboxCall['name'], reportId: string): string {
  return `${name}:${reportId}`;
}

export function isQueued(
  actions: OutboxAction[],
  name: OutboxCall['name'],
  reportId: string,
): boolean {
  return actions.some(({ id }) => id === getActionId(name, reportId));
}

export function loadOutboxStore() {
  return loadPersistedStore('waft:outbox', z.array(outboxActionSchema), []);
}
