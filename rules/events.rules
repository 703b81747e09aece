// Drafts are for staff. Guests see only open events and those they hold a ticket for.
function seesEvent(orgId, eventId, event) {
  return isStaff(orgId) || (
    isAffiliated(orgId)
    && event.status in ['published', 'cancelled', 'ended']
    && (isMember(orgId) || event.openToGuests == true || holdsTicket(orgId, eventId))
  );
}

match /organizations/{orgId}/events/{eventId} {
  function parentEvent() {
    return get(/databases/$(database)/documents/organizations/$(orgId)/events/$(eventId)).data;
  }

  allow read: if seesEvent(orgId, eventId, resource.data);

  match /{part}/{partId} {
    allow read: if part in ['ticketTypes', 'sessions', 'speakers']
      && seesEvent(orgId, eventId, parentEvent());
  }
}
