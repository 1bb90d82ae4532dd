import { subscribe } from 'node:diagnostics_channel';
import { ServerResponse } from 'node:http';
import { createFunctions } from '@waft/functions/src/createFunctions';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createFakeFetch } from './createFakeFetch';

const {
  LIVE_SOURCES,
  RECORDINGS_DIRECTORY,
  AIRNOW_API_KEY = '',
  CONTACT_ADDRESS = 'waft-development@example.com',
} = process.env;

// The Firebase CLI also loads this file in a process that inherits no environment variables.
process.env.METADATA_SERVER_DETECTION = 'none';

// With --inspect-functions the CLI sends the function name over IPC and the request over HTTP.
// On a reused connection the request can arrive first, and then runs the previous function.
const requestStartSchema = z.object({ response: z.instanceof(ServerResponse) });
subscribe('http.server.request.start', (message) => {
  requestStartSchema.parse(message).response.setHeader('Connection', 'close');
});

const sources =
  LIVE_SOURCES === 'true'
    ? { fetch, airNowApiKey: AIRNOW_API_KEY }
    : {
        fetch: createFakeFetch({ recordingsDirectory: RECORDINGS_DIRECTORY }),
        airNowApiKey: 'fake-airnow-api-key',
      };

export = createFunctions({
  ...sources,
  firestore: getFirestore(initializeApp()),
  contactAddress: CONTACT_ADDRESS,
});
