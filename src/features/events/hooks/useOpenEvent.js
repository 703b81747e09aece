import { useNavigation } from '@react-navigation/native';

export function useOpenEvent() {
  const navigation = useNavigation();
  return (event) => navigation.navigate('EventDetail', { orgId: event.orgId, eventId: event.id });
}
