import path from 'node:path';
import { FUNCTIONS_REGION, type CallableName } from '@waft/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableOptions } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { SecretParam, StringParam } from 'firebase-functions/params';
import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';
import { createLazyGetter } from './createLazyGetter';
import { defineCallable, type CallableHandler } from './defineCallable';
import { createGazetteerGetter } from './geocoding/gazetteer/loadGazetteer';
import { geocode } from './geocoding/geocode';
import { reverseGeocode } from './geocoding/reverseGeocode';
import { deleteContributorData } from './reports/deleteContributorData';
import { flagReport } from './reports/flagReport';
import { listMyReports } from './reports/listMyReports';
import { listReports } from './reports/listReports';
import { purgeExpiredDocuments } from './reports/purgeExpiredDocuments';
import { removeReport } from './reports/removeReport';
import { submitReport } from './reports/submitReport';
import { createSourceClient } from './sources/createSourceClient';
import { getAirQuality } from './sources/getAirQuality';
import { getWind } from './sources/getWind';
import { getWindHistory } from './sources/getWindHistory';
import { listFacilities } from './sources/listFacilities';
import { listSites } from './sources/listSites';

export const FUNCTION_MEMORY_MIB = 512;

/** The build copies `functions/generated` into the directory of the bundle. */
const BUNDLED_GAZETTEER_PATH = path.join(__dirname, 'generated/gazetteer.json');
const RUNTIME_OPTIONS = { region: FUNCTIONS_REGION, memory: `${FUNCTION_MEMORY_MIB}MiB` } as const;
const CALLABLE_OPTIONS: CallableOptions<unknown> = {
  ...RUNTIME_OPTIONS,
  // Caps the cost of a traffic spike.
  maxInstances: 10,
  // A full listReports result takes about 14 MiB, so the default of 80 would exceed the memory.
  concurrency: 20,
};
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
  gazetteerPath?: string;
  getNow?: () => Date;
}

/** A secret that is set from a file ends with a newline. */
function readSetting(setting: string | SecretParam | StringParam): string {
  return (typeof setting === 'string' ? setting : setting.value()).trim();
}

function createContext({
  firestore,
  fetch,
  airNowApiKey,
  contactAddress,
  gazetteerPath = BUNDLED_GAZETTEER_PATH,
  getNow = () => new Date(),
}: FunctionsDependencies) {
  const userAgent = `Waft (${readSetting(contactAddress)})`;
  return {
    firestore,
    getNow,
    sourceClient: createSourceClient({ firestore, getNow, fetch, userAgent }),
    getGazetteer: createGazetteerGetter(gazetteerPath),
    getAirNowApiKey: () => readSetting(airNowApiKey),
  };
}

/** Returns the Cloud Functions, keyed by the name under which an entry must export each. */
export function createFunctions(dependencies: FunctionsDependencies) {
  // Params have no value at deploy time, so the context is created by the first invocation.
  const getContext = createLazyGetter(() => createContext(dependencies));
  const { airNowApiKey } = dependencies;
  const airNowSecrets = typeof airNowApiKey === 'string' ? [] : [airNowApiKey];

  function bindHandler<Name extends CallableName>(
    name: Name,
    handler: CallableHandler<Name, ReturnType<typeof createContext>>,
    secrets: SecretParam[] = [],
  ) {
    return defineCallable(name, { ...CALLABLE_OPTIONS, secrets }, getContext, handler);
  }

  return {
    submitReport: bindHandler('submitReport', submitReport),
    listReports: bindHandler('listReports', listReports),
    listMyReports: bindHandler('listMyReports', listMyReports),
    flagReport: bindHandler('flagReport', flagReport),
    removeReport: bindHandler('removeReport', removeReport),
    deleteContributorData: bindHandler('deleteContributorData', deleteContributorData),
    geocode: bindHandler('geocode', geocode),
    reverseGeocode: bindHandler('reverseGeocode', reverseGeocode),
    listFacilities: bindHandler('listFacilities', listFacilities),
    listSites: bindHandler('listSites', listSites),
    getWind: bindHandler('getWind', getWind),
    getWindHistory: bindHandler('getWindHistory', getWindHistory),
    getAirQuality: bindHandler('getAirQuality', getAirQuality, airNowSecrets),
    purgeExpiredDocuments: onSchedule(PURGE_OPTIONS, async () => {
      logger.info('Purged expired documents', await purgeExpiredDocuments(getContext()));
    }),
  };
}
