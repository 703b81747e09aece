import { membershipPath } from '@lapel/functions/shared/paths/core';
import { FallbackScreen } from '../../../components';
import { useDocument } from '../../../data';
import { useActiveOrg, useTiers } from '../../organizations';

const NOT_FOUND = {
  icon: 'person-outline',
  title: 'Not on the roster',
  hint: 'This person may have deleted their account.',
};

/** Renders `<Content member tiers />` once both have loaded, and a fallback screen until then. */
export default function MemberLoader({ userId, title, content: Content }) {
  const { orgId } = useActiveOrg();
  const member = useDocument(membershipPath(orgId, userId));
  const tiers = useTiers();

  if (member.data && tiers.data) {
    return <Content key={userId} member={member.data} tiers={tiers.data} />;
  }
  return <FallbackScreen title={title} query={member.data ? tiers : member} empty={NOT_FOUND} />;
}
