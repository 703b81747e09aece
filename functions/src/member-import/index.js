// An imported row becomes an offer, which turns into a membership when its addressee accepts it.
import { importMembers } from './importMembers.js';
import { acceptMemberOffer, declineMemberOffer, listMyMemberOffers } from './offerResponses.js';
import { personalData } from './personalData.js';
import { listMemberOffers, withdrawMemberOffer } from './staffOffers.js';

export const area = {
  commands: {
    importMembers,
    listMemberOffers,
    withdrawMemberOffer,
    listMyMemberOffers,
    acceptMemberOffer,
    declineMemberOffer,
  },
  personalData,
};
