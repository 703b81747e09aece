const REPLY = { value: 'reply', label: 'Reply', icon: 'arrow-undo-outline' };
const COPY = { value: 'copy', label: 'Copy', icon: 'copy-outline' };
const EDIT = { value: 'edit', label: 'Edit', icon: 'create-outline' };
const DELETE = { value: 'delete', label: 'Delete', icon: 'trash-outline', danger: true };
const REPORT = { value: 'report', label: 'Report', icon: 'flag-outline', danger: true };
const RESEND = { value: 'resend', label: 'Try again', icon: 'refresh-outline' };
const DISCARD = { value: 'discard', label: 'Discard', icon: 'trash-outline', danger: true };

/** Returns the long-press menu of `message`. `canPost` is false when the thread has no composer. */
export function listMessageOptions({ message, uid, canPost }) {
  const copyOption = Boolean(message.text) && COPY;
  if (message.refusal) return [canPost && RESEND, copyOption, DISCARD].filter(Boolean);
  if (message.senderId === uid) {
    return [canPost && REPLY, copyOption, canPost && EDIT, DELETE].filter(Boolean);
  }
  const blockOption = Boolean(message.senderId) && {
    value: 'block',
    label: `Block ${message.senderName}`,
    icon: 'ban-outline',
    danger: true,
  };
  return [canPost && REPLY, copyOption, REPORT, blockOption].filter(Boolean);
}
