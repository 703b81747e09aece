import { formatOfferTerm } from '@lapel/functions/shared/member-import/labels';
import { Avatar, Row, Text } from '../../../components';

export default function OfferRow({ offer, trailing }) {
  const { name, email, memberNumber } = offer;
  const details = (
    <>
      <Text variant="secondary" numberOfLines={1}>
        {[memberNumber && `No. ${memberNumber}`, email].filter(Boolean).join(' · ')}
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
