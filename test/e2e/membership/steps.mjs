import { formatDate } from '../../../functions/shared/format.js';

export const getMembershipCard = ({ page }) => page.getByRole('group', { name: 'Membership card' });

export const formatScreenDate = (date) => formatDate(date, { locale: 'en-US' });
