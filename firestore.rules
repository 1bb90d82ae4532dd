rules_version = '2';

// Clients reach the data only through Cloud Functions, which check the uid and use admin
// credentials. A direct write would bypass coordinate rounding and the daily limits, and a direct
// read would expose hidden reports and the authors of flags.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
