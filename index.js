import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createApp } from './App';
import { createFirebaseBackend } from './src/data/firebaseBackend';
import { createDevice } from './src/device';
import { readSettings } from './src/settings';

// Expo fills these in while bundling, and only where each name is written out.
const settings = readSettings({
  EXPO_PUBLIC_URL: process.env.EXPO_PUBLIC_URL,
  EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

const persistence = getReactNativePersistence(AsyncStorage);

registerRootComponent(
  createApp({
    settings,
    backend: createFirebaseBackend({ settings, persistence }),
    device: createDevice(),
    // docs/deploying.md shows how to hand in a push and a payment provider.
    push: null,
    paymentSheet: null,
  }),
);
