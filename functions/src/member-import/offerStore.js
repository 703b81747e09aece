import { getMemberOfferPath, getNumberReservationPath } from '../../shared/paths/member-import.js';
import { hashOf } from '../platform/index.js';

/** An organization has at most one offer for an address. */
export const getOfferPathByEmail = (orgId, email) => getMemberOfferPath(orgId, hashOf(email));

export function releaseNumber(writer, { orgId, memberNumber }) {
  if (memberNumber) writer.remove(getNumberReservationPath(orgId, memberNumber));
}

export function removeOffer(writer, offer) {
  writer.remove(getMemberOfferPath(offer.orgId, offer.id));
  releaseNumber(writer, offer);
}
