import { FUNCTIONS_REGION, type CallableName } from '@waft/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableOptions } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { SecretParam, StringParam } from 'firebase-functions/params';
import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';
import type { ServerContext } from './context';
import { defineCallable, type CallableHandler } from './defineCallable';
import { deleteContributorData } from './reports/deleteContributorData';
import { flagReport } from './reports/flagReport';
import { listMyReports } from './reports/listMyReports';
import { listReports } from './reports/listReports';
import { purgeExpiredDocuments } from './reports/purgeExpiredDocuments';
import { removeReport } from './reports/removeReport';
import { submitReport } from './reports/submitReport';

export const FUNCTION_MEMORY_MIB = 512;

const RUNTIME_OPTIONS = { region: FUNCTIONS_REGION, memory: `${FUNCTION_MEMORY_MIB}MiB` } as const;
/** `maxInstances` caps the cost of a traffic spike. */
const CALLABLE_OPTIONS: CallableOptions<unknown> = { ...RUNTIME_OPTIONS, maxInstances: 10 };
const PURGE_OPTIONS: ScheduleOptions = {
  ...RUNTIME_OPTIONS,
  maxInstances: 1,
  schedule: 'every 1 hours',
  timeoutSeconds: 540,
};

export interface FunctionsDependencies {
  firestore: Firestore;
  fetch: typeof fetch;
  /** A secret is bound to `getAirQuality` only. */
  airNowApiKey: string | SecretParam;
  /** An email address or URL for the User-Agent header of requests to the public sources. */
  contactAddress: string | StringParam;
  getNow?: () => Date;
}

/** Returns the Cloud Functions, keyed by the name under which an entry must export each. */
export function createFunctions(dependencies: FunctionsDependencies) {
  const { firestore, getNow = () => new Date() } = dependencies;
  const context: ServerContext = { firestore, getNow };

  function bindHandler<Name extends CallableName>(name: Name, handler: CallableHandler<Name>) {
    return defineCallable(context, name, handler, CALLABLE_OPTIONS);
  }

  return {
    submitReport: bindHandler('submitReport', submitReport),
    listReports: bindHandler('listReports', listReports),
    listMyReports: bindHandler('listMyReports', listMyReports),
    flagReport: bindHandler('flagReport', flagReport),
    removeReport: bindHandler('removeReport', removeReport),
    deleteContributorData: bindHandler('deleteContributorData', deleteContributorData),
    purgeExpiredDocuments: onSchedule(PURGE_OPTIONS, async () => {
      logger.info('Purged expired documents', await purgeExpiredDocuments(context));
    }),
  };
}
