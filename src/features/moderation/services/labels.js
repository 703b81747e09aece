const CONVERSATION_KIND_LABELS = { direct: 'Direct message', group: 'Group', eventRoom: 'Room' };

export function describeConversation({ conversationKind, conversationName }) {
  const kindLabel = CONVERSATION_KIND_LABELS[conversationKind];
  return conversationName ? `${kindLabel}: ${conversationName}` : kindLabel;
}

function describeActions({ isMessageRemoved, isSenderMuted }) {
  if (isMessageRemoved && isSenderMuted) return 'Removed and muted';
  if (isMessageRemoved) return 'Removed';
  return isSenderMuted ? 'Muted' : 'Dismissed';
}

export const describeResolution = (report) =>
  `${describeActions(report)} by ${report.resolverName || 'former staff'}`;
