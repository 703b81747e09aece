import { userPath } from '../../../functions/shared/paths/core.js';
import { profileSchema } from '../../../functions/shared/profile.js';
import { createAccount } from '../../../functions/src/auth/index.js';
import { people } from '../people.mjs';

const HIDDEN_FROM_DIRECTORY = ['amara', 'gus'];
const WITH_WEBSITE = ['ada', 'alvaro', 'bea', 'chloe', 'mei', 'nora', 'petra', 'yara'];

export default async function addPeople({ store, auth, now }) {
  await Promise.all(
    people.map(async ({ uid, email, ...details }) => {
      await createAccount({ store, auth, now }, { uid, email });
      const profile = profileSchema.parse({
        ...details,
        photoUrl: null,
        socialLinks: WITH_WEBSITE.includes(uid) ? [{ kind: 'website', url: `${uid}.example` }] : [],
        directoryVisible: !HIDDEN_FROM_DIRECTORY.includes(uid),
      });
      await store.update(userPath(uid), { ...profile, locale: 'en-US' });
    }),
  );
}
