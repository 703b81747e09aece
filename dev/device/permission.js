import { requirePermission } from '../../src/device/guards';
import { lapelDev } from '../lapelDev';

export function askFor(permission, purpose) {
  const granted = !lapelDev.denied.includes(permission);
  requirePermission({ granted }, `your ${permission} to ${purpose}`);
}
