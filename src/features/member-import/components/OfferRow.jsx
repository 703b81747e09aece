import { formatOfferTerm } from '@lapel/functions/shared/member-import/labels';
import { joinLabels } from '@lapel/functions/shared/text';
import { Avatar, Row, Text } from '../../../components';
import { useTheme } from '../../../theme';

export default function OfferRow({ offer, trailing }) {
  const maxLines = useTheme().isLargeText ? 3 : 1;
  const { name, email, memberNumber } = offer;
  const details = (
    <>
      <Text variant="secondary" numberOfLines={maxLines}>
        {joinLabels(memberNumber && `No. ${memberNumber}`, email)}
      </Text>
      <Text variant="secondary" numberOfLines={maxLines}>
        {formatOfferTerm(offer)}
      </Text>
    </>
  );
  return (
    <Row
      leading={<Avatar id={email} name={name} />}
      title={name}
      subtitle={details}
      trailing={trailing}
    />
  );
}
