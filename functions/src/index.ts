import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';

// Firebase deploys each key of `module.exports` as a function of that name.
export = createFunctions({
  firestore: getFirestore(initializeApp()),
  fetch,
  airNowApiKey: defineSecret('AIRNOW_API_KEY'),
  contactAddress: defineString('CONTACT_ADDRESS', {
    description: 'An email address or URL at which the operators of the public sources reach you.',
  }),
});
