// The reporter writes a report once. The server then adds `orgId` and its copy of the message, which
// is all that staff can read of a direct or group chat.
match /reports/{reportId} {
  function getReportedMessage(report) {
    return get(/databases/$(database)/documents/conversations/$(report.conversationId)/messages/$(report.messageId)).data;
  }

  // A block must not stop a report, or a sender could prevent one by blocking the recipient.
  function canReportIn(conversationId) {
    return isDirectChatMember(conversationId.split('_')) || canReadMessages(conversationId);
  }

  function isNewReport(report) {
    return hasOnly(['reporterId', 'conversationId', 'messageId', 'reason', 'details', 'createdAt'])
      && isLiveOwner(report.reporterId)
      && isId(report.messageId)
      && reportId == [report.conversationId, report.messageId, report.reporterId].join('_')
      && report.reason in ['spam', 'harassment', 'scam', 'inappropriate', 'other']
      && isText(report.details, 500)
      && isServerTime(report.createdAt)
      && canReportIn(report.conversationId)
      && getReportedMessage(report).senderId != report.reporterId;
  }

  allow get: if isOwner(resource.data.reporterId);
  // The sender reads no part of a report: in a direct chat, its existence identifies the reporter.
  allow read: if isStaff(resource.data.orgId) && resource.data.message.senderId != request.auth.uid;
  allow create: if isNewReport(incoming());
}

match /{conversationPath=**}/mutedSenders/{uid} {
  allow list: if isStaff(resource.data.orgId);
}
