import { useNow } from '../../../data';
import { useProfile } from '../../profile';

function partOfDay(hour) {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function useGreeting() {
  const hour = new Date(useNow()).getHours();
  const [firstName] = useProfile().data.name.split(' ');
  return `Good ${partOfDay(hour)}, ${firstName}`;
}
