import { Avatar, Cover } from '../../../components';

export default function ConversationAvatar({ identity, size = 47 }) {
  const { kind, id, name, photoUrl } = identity;
  if (kind === 'eventRoom') return <Cover id={id} path={photoUrl} size={size} />;
  return <Avatar id={id} name={name} photoUrl={photoUrl} size={size} />;
}
