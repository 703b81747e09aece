import { userPath } from './core.js';

export const getDuplicateSettingsPath = (uid) => `${userPath(uid)}/settings/duplicates`;
