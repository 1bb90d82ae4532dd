import './global.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createDeviceDependencies } from '@/platform/createDeviceDependencies';
import { initializeFirebase } from '@/platform/firebase/initializeFirebase';
import { connectToEmulators } from '../common/connectToEmulators';
import { createDevApp } from '../common/createDevApp';
import { EMULATOR_FIREBASE_OPTIONS } from '../common/emulatorSettings';

const hostUri = Constants.expoConfig?.hostUri;
if (!hostUri) throw new Error('expoConfig.hostUri is not set. Load the app from `npm run dev`.');

const firebase = initializeFirebase(EMULATOR_FIREBASE_OPTIONS);
// The emulators run on the computer that serves this bundle.
connectToEmulators(firebase, new URL(`http://${hostUri}`).hostname);

registerRootComponent(createDevApp(createDeviceDependencies(firebase)));
