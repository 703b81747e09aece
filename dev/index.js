import '@expo/metro-runtime';
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { createApp } from '../App';
import { createFirebaseBackend } from '../src/data/firebaseBackend';
import { lapelDev } from './lapelDev';
import { withMeter } from './meter';
import { createLocalPush } from './standIns/localPush';
import { createLocalPaymentSheet } from './standIns/payments/sheet';

// Required, not imported: each side's libraries fail to load on the other.
const { host, persistence, device, showPaymentDialog } =
  Platform.OS === 'web' ? require('./inBrowser') : require('./onPhone');

const standInUrl = `http://${host}:5051`;
const settings = {
  publicUrl: `http://${host}:5050`,
  region: 'us-central1',
  firebase: { apiKey: 'demo-key', projectId: 'demo-lapel', appId: 'demo-app' },
};

function connectEmulators({ auth, firestore, functions }) {
  connectAuthEmulator(auth, `http://${host}:9099`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, 8080);
  connectFunctionsEmulator(functions, host, 5001);
}

const { backend, meter } = withMeter(
  createFirebaseBackend({ settings, persistence, configure: connectEmulators }),
);
Object.assign(lapelDev, { backend, device, meter });

registerRootComponent(
  createApp({
    settings,
    backend,
    device,
    push: createLocalPush({ standInUrl }),
    paymentSheet: createLocalPaymentSheet({ standInUrl, showPaymentDialog }),
  }),
);
