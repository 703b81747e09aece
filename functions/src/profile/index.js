import { userPath } from '../../shared/paths/core.js';
import { deleteReplacedPhoto } from './photos.js';

export const area = {
  triggers: { 'users/{uid}': deleteReplacedPhoto },
  personalData: {
    collect: (uid, { store }) => store.get(userPath(uid)),
    async erase({ uid }, { store }) {
      await store.remove(userPath(uid));
      return true;
    },
  },
};
