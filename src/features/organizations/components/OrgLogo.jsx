import { coverPalette } from '@lapel/functions/shared/coverArt';
import { Avatar } from '../../../components';

/** People are round and organizations are rounded squares, in the colour of their art. */
export default function OrgLogo({ org, size = 47 }) {
  const shape = { borderRadius: size * 0.28, backgroundColor: coverPalette(org.id).ground };
  return <Avatar id={org.id} name={org.name} photoUrl={org.logoUrl} size={size} style={shape} />;
}
