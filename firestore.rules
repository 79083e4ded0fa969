rules_version = '2';

// Whatever no rule allows is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getUserPath(userId) {
      return /databases/$(database)/documents/users/$(userId);
    }

    // An ID token outlives a deletion, suspension or demotion, so access depends on the user document.
    function getCaller() {
      return get(getUserPath(request.auth.uid)).data;
    }

    function isActiveUser() {
      return isSignedIn() && !getCaller().isSuspended;
    }

    function isAdmin() {
      return isActiveUser() && request.auth.token.role == 'admin' && getCaller().role == 'admin';
    }

    function isMember(orgId) {
      return isSignedIn() && request.auth.token.orgId == orgId && getCaller().orgId == orgId;
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalId(value) {
      return value == null || value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Users

    function isValidSettings(settings) {
      return settings.keys().hasOnly(['notifications'])
        && settings.notifications.keys().hasOnly(['message', 'reportCleaned', 'territoryReport', 'moderation'])
        && settings.notifications.values().hasOnly([true, false]);
    }

    function isValidProfile(user) {
      return isText(user.displayName, 2, 30)
        && user.displayName == user.displayName.trim()
        && user.countryCode.matches('[A-Z]{2}')
        && user.language in ['en', 'fr', 'es', 'de', 'it', 'pt', 'ar', 'zh']
        && (user.pushToken == null || isText(user.pushToken, 1, 4096))
        && isValidSettings(user.settings);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
      allow update: if isOwner(userId)
        && !resource.data.isSuspended
        && changesOnly(['displayName', 'countryCode', 'language', 'pushToken', 'settings'])
        && isValidProfile(request.resource.data);

      match /blocks/{blockedUserId} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId) && isActiveUser()
          && blockedUserId != userId
          && exists(getUserPath(blockedUserId))
          && request.resource.data == {'blockedUserId': blockedUserId, 'createdAt': request.time};
        allow delete: if isOwner(userId) && isActiveUser();
      }

      match /notifications/{notificationId} {
        allow read: if isOwner(userId);
        allow delete: if isOwner(userId) && isActiveUser();
      }

      match /monthlyCounts/{monthId} {
        allow read: if isOwner(userId);
      }
    }

    match /publicProfiles/{userId} {
      allow get: if isSignedIn();
    }

    // Reports and statistics

    match /reports/{reportId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && resource.data.status == 'uncleaned';
    }

    match /contributions/{contributionId} {
      // The id is {userId}_{reportId}, so a user can also learn that theirs does not exist.
      allow get: if isOwner(contributionId.split('_')[0]);
      allow list: if isOwner(resource.data.userId);
    }

    match /globalCounts/{shardId} {
      allow read: if isSignedIn();
    }

    match /categories/{categoryId} {
      allow read: if isSignedIn();
    }

    match /competitions/{competitionId} {
      allow read: if isSignedIn();
    }

    match /sponsors/{sponsorId} {
      allow read: if isSignedIn();
    }

    // Organisations

    function getOrganisation(orgId) {
      return get(/databases/$(database)/documents/organisations/$(orgId)).data;
    }

    function isVerifiedMember(orgId) {
      return isActiveUser() && isMember(orgId) && getOrganisation(orgId).verified;
    }

    // box is [minLon, minLat, maxLon, maxLat]; minLon > maxLon crosses the antimeridian.
    function isInsideTerritory(data) {
      let box = getOrganisation(request.resource.data.orgId).territoryBBox;
      return data.lat >= box[1] && data.lat <= box[3]
        && data.lon >= -180 && data.lon <= 180
        && (box[0] <= box[2]
          ? data.lon >= box[0] && data.lon <= box[2]
          : data.lon >= box[0] || data.lon <= box[2])
        && data.geohash.matches('[0-9b-hjkmnp-z]{10}');
    }

    // A document that a corrected territory no longer covers can still be edited in place.
    function isValidPositionUpdate() {
      return !request.resource.data.diff(resource.data).affectedKeys().hasAny(['lat', 'lon', 'geohash'])
        || isInsideTerritory(request.resource.data);
    }

    function isValidBin(bin) {
      return bin.keys().hasOnly(['orgId', 'kind', 'categoryIds', 'lat', 'lon', 'geohash', 'note', 'active', 'createdAt', 'importId'])
        && bin.kind in ['bin', 'collectionPoint']
        && bin.categoryIds is list
        && bin.categoryIds.size() <= 30
        && bin.categoryIds.join(',').matches('[A-Za-z0-9_-]{1,64}(,[A-Za-z0-9_-]{1,64}){0,29}')
        && isText(bin.note, 0, 200)
        && bin.active is bool;
    }

    function isValidIncident(incident) {
      return incident.keys().hasOnly(['orgId', 'reportId', 'lat', 'lon', 'geohash', 'kind', 'severity', 'status', 'note', 'createdAt', 'closedAt'])
        && isOptionalId(incident.reportId)
        && incident.kind in ['bulky', 'dangerous', 'toxic']
        && incident.severity in ['low', 'medium', 'high']
        && isText(incident.note, 0, 500);
    }

    // A linked incident shows a warning on its report.
    function isValidReportLink(reportId) {
      return reportId == null
        || isInsideTerritory(get(/databases/$(database)/documents/reports/$(reportId)).data);
    }

    function isClosingIncident() {
      return changesOnly(['status', 'closedAt'])
        && request.resource.data.status == 'closed'
        && request.resource.data.closedAt == request.time;
    }

    match /organisations/{orgId} {
      // The app listens as soon as the user document has the orgId, before the ID token has it.
      allow get: if isSignedIn() && getCaller().orgId == orgId;
      allow read: if isAdmin();

      match /binImports/{importId} {
        allow read: if isMember(orgId);
      }
    }

    match /bins/{binId} {
      allow read: if isSignedIn();
      allow create: if isVerifiedMember(request.resource.data.orgId)
        && isValidBin(request.resource.data)
        && isInsideTerritory(request.resource.data)
        && !('importId' in request.resource.data)
        && request.resource.data.createdAt == request.time;
      allow update: if isVerifiedMember(resource.data.orgId)
        && changesOnly(['kind', 'categoryIds', 'lat', 'lon', 'geohash', 'note', 'active'])
        && isValidBin(request.resource.data)
        && isValidPositionUpdate();
      allow delete: if isVerifiedMember(resource.data.orgId);
    }

    match /incidents/{incidentId} {
      allow read: if isSignedIn();
      allow create: if isVerifiedMember(request.resource.data.orgId)
        && isValidIncident(request.resource.data)
        && isInsideTerritory(request.resource.data)
        && isValidReportLink(request.resource.data.reportId)
        && request.resource.data.status == 'open'
        && request.resource.data.closedAt == null
        && request.resource.data.createdAt == request.time;
      allow update: if isVerifiedMember(resource.data.orgId)
        && resource.data.status == 'open'
        && (isClosingIncident() || changesOnly(['kind', 'severity', 'note', 'lat', 'lon', 'geohash']))
        && isValidIncident(request.resource.data)
        && isValidPositionUpdate();
    }

    // Chat

    // The id is the two member ids, sorted and joined by an underscore, so a member can listen to a
    // conversation that does not exist yet.
    match /conversations/{conversationId} {
      function isConversationMember() {
        return isSignedIn() && request.auth.uid in conversationId.split('_');
      }

      function acceptsMessages(recipientId) {
        return exists(getUserPath(recipientId))
          && !exists(/databases/$(database)/documents/users/$(recipientId)/blocks/$(request.auth.uid));
      }

      // Every field follows from the one message that the same batch creates.
      function isSendingMessage(previousUnread) {
        let memberIds = conversationId.split('_');
        let senderId = request.auth.uid;
        let recipientId = memberIds[0] == senderId ? memberIds[1] : memberIds[0];
        let messageId = request.resource.data.lastMessage.id;
        let messagePath = /databases/$(database)/documents/conversations/$(conversationId)/messages/$(messageId);
        return memberIds.size() == 2
          && memberIds[0] < memberIds[1]
          && acceptsMessages(recipientId)
          && !exists(messagePath)
          && request.resource.data == {
            'memberIds': memberIds,
            'lastMessageAt': request.time,
            'lastMessage': {'id': messageId, 'senderId': senderId, 'text': getAfter(messagePath).data.text},
            'unread': {
              senderId: previousUnread.get(senderId, 0),
              recipientId: previousUnread.get(recipientId, 0) + 1
            }
          };
      }

      function isClearingOwnUnreadCount() {
        return changesOnly(['unread'])
          && request.resource.data.unread.diff(resource.data.unread).affectedKeys().hasOnly([request.auth.uid])
          && request.resource.data.unread[request.auth.uid] == 0;
      }

      allow get: if isConversationMember();
      allow list: if isSignedIn() && request.auth.uid in resource.data.memberIds;
      allow create: if isConversationMember() && isActiveUser() && isSendingMessage({});
      allow update: if isConversationMember() && isActiveUser()
        && (isClearingOwnUnreadCount() || isSendingMessage(resource.data.unread));

      match /messages/{messageId} {
        function isValidMessage(message) {
          return message.keys().hasOnly(['conversationId', 'senderId', 'text', 'reportId', 'sentAt'])
            && message.conversationId == conversationId
            && message.senderId == request.auth.uid
            && isText(message.text, 1, 1000)
            && message.text.trim() != ''
            && isOptionalId(message.reportId)
            && message.sentAt == request.time;
        }

        function isRecordedInConversation() {
          let conversation = getAfter(/databases/$(database)/documents/conversations/$(conversationId)).data;
          return conversation.lastMessage.id == messageId && conversation.lastMessageAt == request.time;
        }

        allow read: if isConversationMember();
        // flagAbuse refuses other ids, so a message with one could not be flagged.
        allow create: if isConversationMember()
          && isOptionalId(messageId)
          && isValidMessage(request.resource.data)
          && isRecordedInConversation();
      }
    }

    // Moderation

    match /abuseFlags/{flagId} {
      allow read: if isAdmin();
    }

    match /auditLog/{entryId} {
      allow read: if isAdmin();
    }
  }
}
