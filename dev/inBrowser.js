import { browserLocalPersistence } from 'firebase/auth';
import { createBrowserDevice } from './device';

export const host = window.location.hostname;
export const persistence = browserLocalPersistence;
export const device = createBrowserDevice();
