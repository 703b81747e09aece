import { joinLink } from '@lapel/functions/shared/links';
import { invitePath } from '@lapel/functions/shared/paths/core';
import { toast, useCopyText, useDialogs } from '../../../components';
import { useCommand, useDevice, useDocument, useServices } from '../../../data';
import { useActiveOrg } from './useActiveOrg';

export function useInvite() {
  const { orgId, org } = useActiveOrg();
  const { settings } = useServices();
  const device = useDevice();
  const copyText = useCopyText();
  const { confirm } = useDialogs();
  const rotation = useCommand('rotateInviteCode');
  const invite = useDocument(orgId && invitePath(orgId), { keep: true });
  const code = invite.data?.inviteCode;
  const url = `${settings.publicUrl}${joinLink(code)}`;

  const share = () =>
    device.share.text({
      title: `Join ${org.name}`,
      message: `Join ${org.name} on Lapel with the code ${code}, or open ${url}`,
    });

  async function rotate() {
    const isSure = await confirm({
      title: 'Replace the invite code?',
      message: `${code}, its link and its QR code will stop working. Everyone who has joined stays.`,
      action: 'Replace code',
      danger: true,
    });
    if (!isSure) return;
    await rotation.run({ orgId, code });
    toast.show('The new code is ready.');
  }

  return {
    org,
    invite,
    url,
    share: () => share().catch(toast.error),
    copyCode: () => copyText(code, 'Code copied.'),
    copyLink: () => copyText(url, 'Link copied.'),
    rotate: () => rotate().catch(toast.error),
    isRotating: rotation.isBusy,
  };
}
