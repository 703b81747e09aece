import { membershipPath } from '@lapel/functions/shared/paths/core';
import { toast } from '../../../components';
import { mergeChange, useData } from '../../../data';
import { useAccount } from '../../auth';
import { useActiveOrg } from '../../organizations';

export function useMembershipSettings() {
  const { orgId, membership } = useActiveOrg();
  const accountEmail = useAccount().data?.email;
  const data = useData();

  function enqueueSetting(command, { isEnabled, label, fields }) {
    const preview = [mergeChange(membershipPath(orgId, membership.userId), fields)];
    data
      .enqueue(command, { orgId, isEnabled }, { label, preview, retainPreview: true })
      .catch(toast.error);
  }

  return {
    setReminders: (isEnabled) =>
      enqueueSetting('setRenewalReminders', {
        isEnabled,
        label: 'Renewal reminders',
        fields: { autoReminder: isEnabled },
      }),
    setEmailSharing: (isEnabled) =>
      enqueueSetting('setEmailSharing', {
        isEnabled,
        label: 'Email sharing',
        fields: { email: isEnabled ? accountEmail : null },
      }),
  };
}
