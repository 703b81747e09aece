// Addresses and emailed codes have no rule: only the server reads them.
match /accounts/{uid} {
  allow get: if isOwner(uid);
}
