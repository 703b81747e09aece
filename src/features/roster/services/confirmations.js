export function getCancelConfirmation({ name, approved, guest }) {
  if (guest) {
    return {
      title: `Remove ${name}?`,
      message: "They won't be able to join or register again unless staff restore them.",
      action: 'Remove guest',
      danger: true,
    };
  }
  if (!approved) {
    return {
      title: `Decline ${name}?`,
      message: "They'll be told, and can't ask again unless staff restore the request.",
      action: 'Decline request',
      danger: true,
    };
  }
  return {
    title: `Cancel the membership of ${name}?`,
    message: "Access ends at once, and only staff can restore it. Fees aren't refunded.",
    action: 'Cancel membership',
    cancel: 'Keep it',
    danger: true,
  };
}

export function getRoleConfirmation({ member: { name }, role, isSelf }) {
  if (role === 'staff') {
    return {
      title: `Make ${name} staff?`,
      message: 'Staff manage every member, event, post and setting, and can remove other staff.',
      action: 'Make staff',
    };
  }
  return {
    title: isSelf ? 'Step down from staff?' : `Remove ${name} from staff?`,
    message: 'The membership itself carries on.',
    action: isSelf ? 'Step down' : 'Remove from staff',
    danger: true,
  };
}
