// rosterSearch has no rule: only the server reads the prefix maps.
match /organizations/{orgId}/rosterLog/{changeId} {
  allow read: if isStaff(orgId);
}
