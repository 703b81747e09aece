import { Avatar } from '../../../components';

/** People are round and organizations are rounded squares. */
export default function OrgLogo({ org, size = 47 }) {
  const shape = { borderRadius: size * 0.28 };
  return <Avatar id={org.id} name={org.name} photoUrl={org.logoUrl} size={size} style={shape} />;
}
