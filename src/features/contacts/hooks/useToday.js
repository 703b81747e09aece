import { dateIn } from '@lapel/functions/shared/dates';
import { useNow } from '../../../data';

/** Returns the current date in the device's time zone. */
export const useToday = () => dateIn(undefined, useNow());
