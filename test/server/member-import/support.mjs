import { foundOrganization } from '../organization.mjs';
import { createWorld } from '../world.mjs';

export const MEI_ROW = {
  name: 'Mei Tanaka',
  email: 'mei@lapel.example',
  memberNumber: '00123',
  tierId: 'professional',
  expiryDate: '2027-09-30',
};

export async function setUpImport(orgSettings) {
  const world = await createWorld();
  const org = await foundOrganization(world, orgSettings);
  const { orgId, staff } = org;
  await org.addTier({ id: 'professional' });

  /** Each of `rows` overrides fields of MEI_ROW. */
  const importRows = (...rows) =>
    staff.run('importMembers', { orgId, members: rows.map((row) => ({ ...MEI_ROW, ...row })) });

  async function listOffers(filter) {
    const { items } = await staff.run('listMemberOffers', { orgId, status: 'waiting', ...filter });
    return items;
  }

  const signInMei = () => world.person({ name: MEI_ROW.name, email: MEI_ROW.email });
  return { world, org, orgId, staff, importRows, listOffers, signInMei };
}
