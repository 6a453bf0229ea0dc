rules_version = '2';

// A member writes only the documents that they own. Everything else is written by Cloud Functions, and a
// collection with no rule here is server-only.
service cloud.firestore {
  match /databases/{database}/documents/workspaces/{workspaceId} {
    function hasWorkspaceClaim() {
      return request.auth != null && request.auth.token.get('workspaceId', null) == workspaceId;
    }

    function agreesWithClaims(member) {
      return member.active == true && member.role == request.auth.token.role;
    }

    // Claims can be an hour old, so the member document must agree with them.
    function isMember() {
      return hasWorkspaceClaim() && agreesWithClaims(
        get(/databases/$(database)/documents/workspaces/$(workspaceId)/members/$(request.auth.uid)).data);
    }

    function isSelf(memberId) { return isMember() && request.auth.uid == memberId; }
    function hasRole(roles) { return isMember() && request.auth.token.role in roles; }

    function canWorkDesk() { return hasRole(['owner', 'admin', 'lead', 'tech', 'sales']); }
    function canWorkSite() { return hasRole(['owner', 'admin', 'lead', 'tech']); }
    function canWorkSales() { return hasRole(['owner', 'admin', 'sales']); }
    function canReadReports() { return hasRole(['owner', 'admin', 'lead', 'sales']); }
    function canReadAllTime() { return hasRole(['owner', 'admin', 'lead']); }
    function canManage() { return hasRole(['owner', 'admin']); }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }
    function isText(value, maxLength) { return value is string && value.size() <= maxLength; }
    function isList(value, maxLength) { return value is list && value.size() <= maxLength; }
    function isClockTime(value) { return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]'); }

    function arePrefsValid(prefs) {
      return prefs.keys().hasOnly(['tabs', 'hidden', 'favourites', 'homeOrder', 'startScreen', 'shortcuts',
          'alertTypes', 'dnd', 'quietStart', 'quietEnd', 'quietDays', 'urgentBypass', 'timeZone', 'theme',
          'imageSenders'])
        && isList(prefs.get('tabs', []), 5)
        && isList(prefs.get('hidden', []), 50)
        && isList(prefs.get('favourites', []), 50)
        && isList(prefs.get('homeOrder', []), 50)
        && isText(prefs.get('startScreen', ''), 50)
        && isList(prefs.get('shortcuts', []), 4)
        && (prefs.get('alertTypes', null) == null || isList(prefs.alertTypes, 50))
        && prefs.get('dnd', false) is bool
        && isClockTime(prefs.get('quietStart', '00:00'))
        && isClockTime(prefs.get('quietEnd', '00:00'))
        && isList(prefs.get('quietDays', []), 7)
        && prefs.get('quietDays', []).hasOnly([0, 1, 2, 3, 4, 5, 6])
        && prefs.get('urgentBypass', false) is bool
        && isText(prefs.get('timeZone', ''), 64)
        && prefs.get('theme', 'system') in ['system', 'light', 'dark']
        && isList(prefs.get('imageSenders', []), 500);
    }

    allow get: if isMember();

    match /members/{memberId} {
      allow read: if isMember();
      // A member whose role claim is out of date learns the new role from their own document.
      allow get: if hasWorkspaceClaim() && request.auth.uid == memberId && resource.data.active == true;
      allow update: if isSelf(memberId) && changesOnly(['status', 'prefs'])
        && request.resource.data.status in ['available', 'busy', 'ooo']
        && arePrefsValid(request.resource.data.prefs);

      match /readMarks/{ticketId} {
        function isValid(mark) {
          return mark.keys().hasOnly(['readAt', 'markedUnread', 'updatedAt'])
            && mark.readAt is int && mark.markedUnread is bool && mark.updatedAt is int;
        }
        allow read: if isSelf(memberId);
        allow create, update: if isSelf(memberId) && isValid(request.resource.data);
      }

      match /alerts/{alertId} {
        allow read: if isSelf(memberId);
        allow update: if isSelf(memberId) && changesOnly(['readAt'])
          && (request.resource.data.readAt == null || request.resource.data.readAt is int);
      }
    }

    match /tickets/{ticketId} {
      allow read: if isMember();

      match /messages/{messageId} { allow read: if isMember(); }
      match /notes/{noteId} { allow read: if isMember(); }

      match /presence/{memberId} {
        function isValid(presence) {
          return presence.keys().hasOnly(['ticketId', 'memberId', 'viewing', 'typing', 'typingIn', 'lastBeat'])
            && presence.ticketId == ticketId && presence.memberId == memberId
            && presence.viewing is bool && presence.typing is bool
            && presence.get('typingIn', null) in [null, 'reply', 'team']
            && presence.lastBeat == request.time;
        }
        allow read: if isMember();
        allow create, update: if isSelf(memberId) && isValid(request.resource.data);
        allow delete: if isSelf(memberId);
      }
    }

    match /savedReplies/{replyId} {
      function isOwn(reply) { return canWorkDesk() && reply.ownerId == request.auth.uid; }
      function isValid(reply) {
        return reply.keys().hasOnly(['title', 'body', 'ownerId'])
          && isText(reply.title, 100) && isText(reply.body, 10000);
      }
      allow read: if canWorkDesk() && (resource == null || resource.data.ownerId in [null, request.auth.uid]);
      allow create: if isOwn(request.resource.data) && isValid(request.resource.data);
      allow update: if isOwn(resource.data) && isOwn(request.resource.data) && isValid(request.resource.data);
      // The outbox may repeat a delete whose acknowledgement was lost.
      allow delete: if canWorkDesk() && (resource == null || isOwn(resource.data));
    }

    match /{collection}/{recordId} {
      function isOwnRecord() { return isMember() && (resource == null || resource.data.memberId == request.auth.uid); }

      allow read: if collection in ['ticketEvents', 'clients', 'contacts', 'assets', 'radarItems', 'processes',
        'checklists', 'renewals', 'absences'] && isMember();
      allow read: if collection == 'vaultEntries' && canWorkSite();
      allow read: if collection in ['quotes', 'invoices', 'contracts', 'agreements', 'products'] && canWorkSales();
      allow read: if collection == 'reports' && canReadReports();
      allow read: if collection in ['timeEntries', 'timers', 'timesheets', 'shifts']
        && (canReadAllTime() || isOwnRecord());
      allow read: if collection in ['timeOff', 'reviews'] && (canManage() || isOwnRecord());
      allow read: if collection in ['settings', 'vaultAccess'] && canManage();
    }
  }
}
