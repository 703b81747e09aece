import { describe, test } from 'node:test';
import {
  MEMBERSHIPS,
  invitePath,
  membershipPath,
  orgPath,
  tierPath,
} from '../../functions/shared/paths/core.js';
import { inviteCodePath, numberingPath } from '../../functions/shared/paths/organizations.js';
import { membershipsOf, buildTiersQuery } from '../../functions/shared/queries/organizations.js';
import {
  AFFILIATED,
  NOBODY,
  ORG,
  OTHER_ORG,
  SIGNED_IN,
  createRules,
  list,
  membershipOf,
  own,
  read,
  update,
  write,
} from './support.mjs';

const rules = await createRules();

describe('an organization', () => {
  test('and its tiers are read by anyone whose membership is not cancelled', async () => {
    await rules.only(AFFILIATED, read(orgPath(ORG)));
    await rules.only(AFFILIATED, list(buildTiersQuery({ orgId: ORG })));
  });

  test('cannot be found by listing', () => rules.only(NOBODY, list({ path: 'organizations' })));

  test('is written only by the server', async () => {
    await rules.serverWritten(orgPath(ORG), { name: 'Planners', requiresApproval: false });
    await rules.serverWritten(tierPath(ORG, 'gold'), { name: 'Gold', price: 0 });
    await rules.serverWritten(invitePath(ORG), { inviteCode: 'PARK47' });
    await rules.serverWritten(inviteCodePath('PARK47'), { orgId: ORG });
    await rules.serverWritten(numberingPath(ORG), { last: 1 });
  });
});

describe('the invite code', () => {
  test('is read only by staff', () => rules.only(['staff'], read(invitePath(ORG))));

  test('cannot be guessed past the rate limit by looking it up', async () => {
    await rules.seed({ [inviteCodePath('PARK47')]: { orgId: ORG } });
    await rules.only(NOBODY, read(inviteCodePath('PARK47')));
    await rules.only(NOBODY, list({ path: 'inviteCodes' }));
  });

  test('stays with staff whose membership expired, and not with cancelled staff', async () => {
    await rules.seed({
      ...membershipOf('expired', { role: 'staff' }),
      ...membershipOf('cancelled', { role: 'staff' }),
    });
    await rules.only(['staff', 'expired'], read(invitePath(ORG)));
  });
});

describe('a membership', () => {
  test('is read by its owner and by staff', async () => {
    await rules.only(['owner', 'staff'], read(membershipPath(ORG, 'owner')));
    await rules.only(['cancelled', 'staff'], read(membershipPath(ORG, 'cancelled')));
  });

  test('that is missing can be asked for by its would-be owner', () =>
    rules.only(
      SIGNED_IN,
      own((uid) => read(membershipPath('elsewhere', uid))),
    ));

  test("is listed among one's own, or in the roster for staff", async () => {
    await rules.only(['owner'], list(membershipsOf({ uid: 'owner' })));
    await rules.only(['staff'], list({ path: MEMBERSHIPS, where: [['orgId', '==', ORG]] }));
    await rules.only(NOBODY, list({ path: MEMBERSHIPS }));
  });

  test('cannot be given a role, a tier, time or a ticket by any client', async () => {
    for (const change of [
      { role: 'staff' },
      { tierId: 'gold' },
      { status: 'active', expiryDate: '2099-01-01', standingUntil: new Date('2099-01-01') },
      { eventIds: ['gala'] },
    ]) {
      await rules.only(
        NOBODY,
        own((uid) => update(membershipPath(ORG, uid), change)),
      );
    }
  });

  test('cannot be created or removed by any client', async () => {
    const fields = { orgId: OTHER_ORG, role: 'staff', status: 'active' };
    await rules.only(
      NOBODY,
      own((uid) => write(membershipPath(OTHER_ORG, uid), { ...fields, userId: uid })),
    );
    await rules.serverWritten(membershipPath(OTHER_ORG, 'owner'), { ...fields, userId: 'owner' });
  });
});
