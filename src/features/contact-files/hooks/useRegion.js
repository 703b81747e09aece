import { useState } from 'react';
import { useDevice } from '../../../data';

/** The device's region code, or null. Phone numbers without a country code are read in it. */
export function useRegion() {
  const device = useDevice();
  const [region] = useState(() => device.locale().region);
  return region;
}
