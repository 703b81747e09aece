import { Avatar } from '../../../components';
import { useUid } from '../../../data';
import { useProfile } from '../../profile';

export default function MyAvatar({ size }) {
  const uid = useUid();
  const { data: profile } = useProfile();
  return <Avatar id={uid} name={profile?.name} photoUrl={profile?.photoUrl} size={size} />;
}
