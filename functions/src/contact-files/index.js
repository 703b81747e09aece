import { getDuplicateSettingsPath } from '../../shared/paths/contact-files.js';

export const area = {
  personalData: {
    async collect(uid, { store }) {
      const settings = await store.get(getDuplicateSettingsPath(uid));
      return { dismissedDuplicateIds: settings?.dismissedIds ?? [] };
    },
    async erase({ uid }, { store }) {
      await store.remove(getDuplicateSettingsPath(uid));
      return true;
    },
  },
};
