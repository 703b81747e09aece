import { Fragment } from 'react';
import { EmptyState, Screen } from '../components';
import { NoOrganization, useActiveOrg } from '../features/organizations';

/** Behind it, a screen can count on the active organization and its membership being loaded. */
export default function AccessGate({ needsStaff, children }) {
  const { orgId, org, isStaff } = useActiveOrg();

  if (!orgId) return <NoOrganization />;
  if (needsStaff && !isStaff) {
    return (
      <Screen>
        <EmptyState
          icon="lock-closed-outline"
          title="This is for staff"
          hint={`Ask the staff of ${org.name} if you need access.`}
        />
      </Screen>
    );
  }
  // Switching organization starts each screen afresh.
  return <Fragment key={orgId}>{children}</Fragment>;
}
