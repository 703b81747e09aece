// A registration holds its QR tokens, so not even staff read it.
match /registrations/{registrationId} {
  allow read: if isOwner(resource.data.userId);
}

// The guest list. A seat record holds only the hash of its token.
match /organizations/{orgId}/events/{eventId}/seats/{seatId} {
  allow read: if isStaff(orgId);
}
