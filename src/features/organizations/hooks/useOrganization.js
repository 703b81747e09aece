import { orgPath } from '@lapel/functions/shared/paths/core';
import { useDocument } from '../../../data';

export const useOrganization = (orgId) =>
  useDocument(orgId ? orgPath(orgId) : null, { keep: true });
