// A payment holds the payer's sign-in address, so staff read payments only through commands.
match /payments/{paymentId} {
  allow read: if isOwner(resource.data.userId);
}
