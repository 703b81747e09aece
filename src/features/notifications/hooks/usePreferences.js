import { preferencesPath } from '@lapel/functions/shared/paths/core';
import { useDocument, useUid } from '../../../data';

export const usePreferences = () => useDocument(preferencesPath(useUid()), { keep: true });
