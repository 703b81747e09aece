const CARD_CODE = /^mem:([A-Za-z0-9-]{1,128}):([A-Za-z0-9]{32})$/;

export const formatMembershipCode = ({ orgId, cardToken }) => `mem:${orgId}:${cardToken}`;

/** Returns null when `code` isn't a membership card's QR content. */
export function parseMembershipCode(code) {
  const match = CARD_CODE.exec(code.trim());
  return match && { orgId: match[1], cardToken: match[2] };
}
