import { dateIn } from '@lapel/functions/shared/dates';
import { useNow } from '../../../data';

/** The date where the phone is. */
export const useToday = () => dateIn(undefined, useNow());
