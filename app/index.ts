import './global.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from '@/App';
import { createDeviceDependencies } from '@/platform/createDeviceDependencies';
import { firebaseOptionsSchema } from '@/platform/firebase/firebaseOptionsSchema';
import { initializeFirebase } from '@/platform/firebase/initializeFirebase';

const firebaseOptions = firebaseOptionsSchema.parse(Constants.expoConfig?.extra?.firebase);

registerRootComponent(createApp(createDeviceDependencies(initializeFirebase(firebaseOptions))));
