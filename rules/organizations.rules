match /organizations/{orgId} {
  allow get: if isAffiliated(orgId);
}

match /organizations/{orgId}/tiers/{tierId} {
  allow read: if isAffiliated(orgId);
}

match /organizations/{orgId}/private/invite {
  allow get: if isStaff(orgId);
}

// The id is orgId_uid, so people can also learn that they have no membership.
match /memberships/{membershipId} {
  allow get: if isOwner(membershipId.split('_')[1]) || isStaff(membershipId.split('_')[0]);
  allow list: if isOwner(resource.data.userId) || isStaff(resource.data.orgId);
}
