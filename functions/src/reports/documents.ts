import { flagReasonSchema, reportIdSchema, smellReportSchema } from '@waft/core';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

export const FORMAT_VERSION = 1;

const formatVersionSchema = z.literal(FORMAT_VERSION);
const firestoreTimestampSchema = z.instanceof(Timestamp);

export const reportDocumentSchema = smellReportSchema.extend({
  formatVersion: formatVersionSchema,
  tileId: z.string(),
  observedAt: firestoreTimestampSchema,
  createdAt: firestoreTimestampSchema,
  deleteAt: firestoreTimestampSchema,
});

export const flagDocumentSchema = z.object({
  formatVersion: formatVersionSchema,
  reportId: reportIdSchema,
  reporterContributorId: z.string(),
  reason: flagReasonSchema,
  isDismissed: z.boolean(),
  createdAt: firestoreTimestampSchema,
  /** Copied from the report, so that one purge deletes both. */
  deleteAt: firestoreTimestampSchema,
});

const quotaDocumentSchema = z.object({
  formatVersion: formatVersionSchema,
  isDeleted: z.literal(false),
  reportTimes: z.array(firestoreTimestampSchema),
  flagTimes: z.array(firestoreTimestampSchema),
  deleteAt: firestoreTimestampSchema,
});

/** It has no `deleteAt`, because the refresh token of an anonymous uid never expires. */
const tombstoneDocumentSchema = z.object({
  formatVersion: formatVersionSchema,
  isDeleted: z.literal(true),
});

export const contributorDocumentSchema = z.discriminatedUnion('isDeleted', [
  quotaDocumentSchema,
  tombstoneDocumentSchema,
]);

export type ReportDocument = z.infer<typeof reportDocumentSchema>;
export type FlagDocument = z.infer<typeof flagDocumentSchema>;
export type QuotaDocument = z.infer<typeof quotaDocumentSchema>;
