import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { APPLICATION_ID, createExpoConfig } from '../../app/config/createExpoConfig';

/** With no key at all, Android crashes and iOS omits the Google Maps SDK. */
const mapsApiKeySchema = z.string().nonempty().catch('fake-maps-api-key');

export default function createDevelopmentConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return createExpoConfig({
    projectRoot,
    name: 'Waft Dev',
    applicationId: `${APPLICATION_ID}.dev`,
    iosGoogleMapsApiKey: mapsApiKeySchema.parse(process.env.GOOGLE_MAPS_IOS_API_KEY),
    androidGoogleMapsApiKey: mapsApiKeySchema.parse(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
  });
}
