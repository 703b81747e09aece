import { dateIn } from '@lapel/functions/shared/dates';
import { useNow } from './useNow';

/** Returns the current date in `timezone`, which defaults to the device's. */
export const useToday = (timezone) => dateIn(timezone, useNow());
