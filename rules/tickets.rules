// A registration holds its QR tokens, so not even staff read it.
match /registrations/{registrationId} {
  allow read: if isOwner(resource.data.userId);
}
