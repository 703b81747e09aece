// Who is asking. Everything about an organization is answered from one document, the membership,
// because a request may look up only ten.

function signedIn() {
  return request.auth != null;
}

function isOwner(uid) {
  return signedIn() && request.auth.uid == uid;
}

function hasAccount() {
  return signedIn() && exists(/databases/$(database)/documents/accounts/$(request.auth.uid));
}

// Writes need a live account, so a second phone's outbox can't bring a deleted one back.
function isLiveOwner(uid) {
  return isOwner(uid) && hasAccount();
}

function membershipPath(orgId) {
  return /databases/$(database)/documents/memberships/$(orgId + '_' + request.auth.uid);
}

function membershipIn(orgId) {
  return get(membershipPath(orgId)).data;
}

// Any membership that isn't cancelled, a guest's included.
function isAffiliated(orgId) {
  return signedIn() && exists(membershipPath(orgId)) && membershipIn(orgId).status != 'cancelled';
}

// Pending, active, in grace or expired, and not a guest.
function isMember(orgId) {
  return isAffiliated(orgId) && !membershipIn(orgId).guest;
}

// Active or in grace by the clock, whatever the stored status says.
function inStanding(orgId) {
  return isAffiliated(orgId)
    && membershipIn(orgId).standingUntil != null
    && request.time < membershipIn(orgId).standingUntil;
}

// Staff powers follow the role, not the expiry date.
function isStaff(orgId) {
  return isAffiliated(orgId) && membershipIn(orgId).role == 'staff';
}

function holdsTicket(orgId, eventId) {
  return isAffiliated(orgId) && eventId in membershipIn(orgId).eventIds;
}

// What is being written.

function incoming() {
  return request.resource.data;
}

function hasOnly(fields) {
  return incoming().keys().hasOnly(fields);
}

function changesOnly(fields) {
  return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
}

// size() counts an emoji as two, where the forms count it as one.
function isText(value, max) {
  return value is string && (value.size() <= max || value.replace('(?s).', 'x').size() <= max);
}

function isFilledText(value, max) {
  return isText(value, max) && value.trim().size() > 0;
}

function isList(value, max) {
  return value is list && value.size() <= max;
}

// Rules have no loops. Only a list of one-line texts survives being joined and split again.
function isTextList(value, maxItems, maxLength) {
  let line = '[^\\n]{1,' + string(maxLength) + '}';
  return isList(value, maxItems) && (value.size() == 0 || (
    value.join('\n').split('\n') == value && value.join('\n').matches(line + '(\\n' + line + ')*')
  ));
}

function isId(value) {
  return value is string && value.matches('[A-Za-z0-9-]{1,128}');
}

function isDate(value) {
  return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
}

function isServerTime(value) {
  return value == request.time;
}

function isHttpsUrl(value) {
  return isText(value, 500) && value.matches('https://\\S+');
}

function isImagePath(value) {
  return value is string && value.matches('/i/[A-Za-z0-9-]{20,64}');
}
