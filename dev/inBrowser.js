import './coveredScreens.css';
import { browserLocalPersistence } from 'firebase/auth';
import { createBrowserDevice } from './device';

export { showPaymentDialog } from './standIns/payments/browserDialog';

export const host = window.location.hostname;
export const persistence = browserLocalPersistence;
export const device = createBrowserDevice();
