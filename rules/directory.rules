// directorySearch has no rule: only the server reads the prefix maps.
match /organizations/{orgId}/directory/{uid} {
  allow list: if inStanding(orgId);
}
