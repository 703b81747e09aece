import { formatOfferTerm } from '@lapel/functions/shared/member-import/labels';
import { joinLabels } from '@lapel/functions/shared/text';
import { Avatar, Row, Text } from '../../../components';

export default function OfferRow({ offer, trailing }) {
  const { name, email, memberNumber } = offer;
  const details = (
    <>
      <Text variant="secondary" numberOfLines={1}>
        {joinLabels(memberNumber && `No. ${memberNumber}`, email)}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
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
