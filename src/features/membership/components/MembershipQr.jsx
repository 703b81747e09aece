import { formatMembershipCode } from '@lapel/functions/shared/membershipCard';
import { useState } from 'react';
import { KeepAwake, QrCode, Sheet, Stack, Text, Touchable } from '../../../components';

/** The card's QR code, which a tap enlarges for scanning. */
export default function MembershipQr({ membership }) {
  const [isEnlarged, setEnlarged] = useState(false);
  const code = formatMembershipCode(membership);
  return (
    <>
      <Touchable label="Enlarge the QR code" onPress={() => setEnlarged(true)}>
        <QrCode value={code} size={118} label="Membership QR code" />
      </Touchable>
      <Sheet visible={isEnlarged} title="Show this to staff" onClose={() => setEnlarged(false)}>
        <KeepAwake />
        <QrCode value={code} size={280} label="Large membership QR code" />
        <Stack gap={2}>
          <Text variant="headline" align="center">
            {membership.name}
          </Text>
          <Text variant="secondary" align="center">
            {membership.tier} · No. {membership.memberNumber}
          </Text>
        </Stack>
      </Sheet>
    </>
  );
}
