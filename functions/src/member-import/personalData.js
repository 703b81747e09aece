import { accountPath } from '../../shared/paths/core.js';
import { buildOffersByEmailQuery } from '../../shared/queries/member-import.js';
import { removeOffer } from './offerStore.js';

export const personalData = {
  async collect(uid, { store }) {
    const { email } = await store.get(accountPath(uid));
    const offers = await store.find(buildOffersByEmailQuery({ email }));
    return { offers: offers.map(({ id, prefixes, sortKey, ...offer }) => offer) };
  },

  async erase({ email }, { store }) {
    const query = buildOffersByEmailQuery({ email });
    const offers = await store.find(query);
    await store.batch((writer) => offers.forEach((offer) => removeOffer(writer, offer)));
    return offers.length < query.limit;
  },
};
