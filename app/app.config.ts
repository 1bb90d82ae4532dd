import 'tsx/cjs';
import { loadProjectEnv } from '@expo/env';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { APPLICATION_ID, createExpoConfig } from './config/createExpoConfig';
import { parseEnvironment } from './config/parseEnvironment';

export default function createReleaseConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // `expo export` evaluates this file before it loads .env.
  loadProjectEnv(projectRoot, { mode: 'production' });
  const environment = parseEnvironment(process.env);
  return {
    ...createExpoConfig({
      projectRoot,
      name: 'Waft',
      applicationId: APPLICATION_ID,
      iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
      androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
    }),
    extra: {
      firebase: {
        apiKey: environment.FIREBASE_API_KEY,
        projectId: environment.FIREBASE_PROJECT_ID,
        appId: environment.FIREBASE_APP_ID,
      },
    },
  };
}
