import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createDevice } from '../src/device';

export { showPaymentDialog } from './standIns/payments/phoneDialog';

/** The computer that serves the bundle also runs the emulators. */
export const [host] = Constants.expoConfig.hostUri.split(':');
export const persistence = getReactNativePersistence(AsyncStorage);
export const device = createDevice();
