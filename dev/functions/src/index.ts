import { createFunctions } from '@waft/functions/src/createFunctions';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFakeFetch } from './createFakeFetch';

const {
  LIVE_SOURCES,
  RECORDINGS_DIRECTORY,
  AIRNOW_API_KEY = 'fake-airnow-api-key',
  CONTACT_ADDRESS = 'waft-development@example.com',
} = process.env;

// The Firebase CLI also loads this file in a process that inherits no environment variables.
process.env.METADATA_SERVER_DETECTION = 'none';

export = createFunctions({
  firestore: getFirestore(initializeApp()),
  fetch:
    LIVE_SOURCES === 'true'
      ? fetch
      : createFakeFetch({ recordingsDirectory: RECORDINGS_DIRECTORY }),
  airNowApiKey: AIRNOW_API_KEY,
  contactAddress: CONTACT_ADDRESS,
});
