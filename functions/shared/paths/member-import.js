import { orgPath } from './core.js';

export const MEMBER_OFFERS = 'memberOffers';
export const getMemberOffersPath = (orgId) => `${orgPath(orgId)}/${MEMBER_OFFERS}`;
export const getMemberOfferPath = (orgId, offerId) => `${getMemberOffersPath(orgId)}/${offerId}`;

/** Encoded and prefixed, because a member number may contain "/" or be a reserved id such as "..". */
export const getNumberReservationPath = (orgId, memberNumber) =>
  `${orgPath(orgId)}/numberReservations/n${encodeURIComponent(memberNumber)}`;
