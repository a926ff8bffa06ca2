rules_version = '2';

// A client writes only documents that it owns. Every other write is a callable, and anything that is not
// allowed here is denied. The lengths and ranges repeat core/src/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function getData(collection, id) {
      return get(getPath(collection, id)).data;
    }

    // A removed user's ID token stays valid for an hour, so a write requires the users document.
    function hasAccount(userId) {
      return isUser(userId) && exists(getPath('users', userId));
    }

    function isActiveUser(userId) {
      return hasAccount(userId) && getData('users', userId).suspended == false;
    }

    function isModerator() {
      return request.auth != null
        && isActiveUser(request.auth.uid)
        && getData('users', request.auth.uid).isModerator == true;
    }

    function isMember(groupId) {
      return request.auth != null
        && hasAccount(request.auth.uid)
        && exists(getPath('memberships', groupId + '_' + request.auth.uid));
    }

    function canRead(content, authorField) {
      return content.hidden == false || isUser(content[authorField]) || isModerator();
    }

    // `exists` fails unless the query names one parent, for a moderator too.
    function canReadParent(collection, id, authorField) {
      return exists(getPath(collection, id)) && canRead(getData(collection, id), authorField);
    }

    // Deleting a missing document is a retry, and changes nothing.
    function canDelete() {
      return request.auth != null
        && isActiveUser(request.auth.uid)
        && (resource == null || (isUser(resource.data.userId) && resource.data.hidden == false));
    }

    // Fields

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function keepsFields(keys) {
      return !request.resource.data.diff(resource.data).affectedKeys().hasAny(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    // One day of tolerance covers every time zone and a phone's clock error.
    function isPastTimestamp(value) {
      return value is timestamp && value <= request.time + duration.value(1, 'd');
    }

    function isOnPrivacyGrid(degrees) {
      return math.abs(degrees * 50.0 - math.round(degrees * 50.0)) < 0.000001;
    }

    function isApproximatePosition(lat, lng) {
      return isInRange(lat, -90, 90) && isInRange(lng, -180, 180) && isOnPrivacyGrid(lat) && isOnPrivacyGrid(lng);
    }

    // A path, not a URL, so it cannot name another bucket or host.
    function isOwnPhotoPath(value) {
      return isText(value, 1, 400)
        && value.matches('users(/[A-Za-z0-9_-]+){2,}[.]jpg')
        && value.split('/')[1] == request.auth.uid;
    }

    function matchesSite(data, site) {
      return site.hidden == false && data.siteName == site.name && data.lat == site.lat && data.lng == site.lng;
    }

    // Users

    match /users/{userId} {
      function hasValidPosition(data) {
        return (data.lastLat == null && data.lastLng == null && data.geohash == null)
          || (data.beaconAlerts && isApproximatePosition(data.lastLat, data.lastLng) && isText(data.geohash, 10, 10));
      }

      function areValidNotificationSettings(settings) {
        return hasExactKeys(settings, ['beaconReplies', 'eventUpdates', 'eventReminders'])
          && settings.beaconReplies is bool
          && settings.eventUpdates is bool
          && settings.eventReminders is bool;
      }

      function isValidAccount(data) {
        return data.beaconAlerts is bool
          && hasValidPosition(data)
          && areValidNotificationSettings(data.notificationSettings)
          && (data.pushToken == null || isText(data.pushToken, 1, 4096))
          && (data.safetyAcknowledgedAt == null || data.safetyAcknowledgedAt is timestamp);
      }

      allow get: if isUser(userId);
      // A suspended user can still change private settings.
      allow update: if isUser(userId)
        && changesOnly(['lastLat', 'lastLng', 'geohash', 'beaconAlerts', 'notificationSettings', 'pushToken',
                        'safetyAcknowledgedAt'])
        && isValidAccount(request.resource.data);
    }

    match /profiles/{userId} {
      function isValidProfile(data) {
        return isText(data.displayName, 2, 40)
          && isText(data.certification, 0, 60)
          && isText(data.bio, 0, 300)
          && (data.avatarUrl == null || isOwnPhotoPath(data.avatarUrl));
      }

      // A missing profile is readable, so the app can distinguish a removed user from a hidden one.
      allow get: if resource == null || resource.data.hidden == false || isUser(userId) || isModerator();
      allow update: if isActiveUser(userId)
        && resource.data.hidden == false
        && changesOnly(['displayName', 'avatarUrl', 'bio', 'certification'])
        && isValidProfile(request.resource.data);
    }

    match /blocks/{blockId} {
      function isValidBlock(data) {
        return hasExactKeys(data, ['blockerId', 'blockedId', 'createdAt'])
          && blockId == data.blockerId + '_' + data.blockedId
          && data.blockedId != data.blockerId
          && exists(getPath('users', data.blockedId))
          && data.createdAt == request.time;
      }

      allow read: if isUser(resource.data.blockerId) || isUser(resource.data.blockedId);
      // A suspended user can still block. An update, or a delete of a missing block, is a retry.
      allow create: if hasAccount(request.resource.data.blockerId) && isValidBlock(request.resource.data);
      allow update: if hasAccount(resource.data.blockerId)
        && changesOnly(['createdAt'])
        && isValidBlock(request.resource.data);
      allow delete: if hasAccount(resource == null ? blockId.split('_')[0] : resource.data.blockerId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      // The read mark is private state, so a suspended user can set it.
      allow update: if hasAccount(resource.data.userId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt is timestamp;
    }

    // The map

    match /sites/{siteId} {
      allow read: if canRead(resource.data, 'createdBy');
    }

    match /mapTiles/{tileId} {
      allow get: if true;
    }

    match /featured/{featuredId} {
      allow read: if true;
    }

    match /beacons/{beaconId} {
      allow get: if canRead(resource.data, 'userId');
      // Nobody can list where another user has been.
      allow list: if isUser(resource.data.userId) || (resource.data.status == 'active' && resource.data.hidden == false);
    }

    // Events

    match /events/{eventId} {
      allow read: if canRead(resource.data, 'organiserId');
    }

    // A query must name one eventId or the caller's userId, so nobody can list where another user will be.
    match /rsvps/{rsvpId} {
      allow read: if isUser(resource.data.userId) || canReadParent('events', resource.data.eventId, 'organiserId');
    }

    match /boosts/{boostId} {
      allow read: if isUser(resource.data.userId);
    }

    // Groups

    match /groups/{groupId} {
      allow read: if canRead(resource.data, 'ownerId');
    }

    // A query must name one groupId or the caller's userId.
    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || canReadParent('groups', resource.data.groupId, 'ownerId');
    }

    match /groupBans/{banId} {
      allow read: if isUser(getData('groups', resource.data.groupId).ownerId);
    }

    match /messages/{messageId} {
      allow read: if isMember(resource.data.groupId)
        && canReadParent('groups', resource.data.groupId, 'ownerId')
        && canRead(resource.data, 'userId');
      // A moderator reads one reported message, never a whole chat.
      allow get: if isModerator();
      allow delete: if canDelete();
    }

    // Reviews and sightings

    match /reviews/{reviewId} {
      function isValidReview(data) {
        return hasExactKeys(data, ['siteId', 'siteName', 'lat', 'lng', 'userId', 'rating', 'difficulty',
                                   'visibilityM', 'text', 'diveDate', 'updatedAt', 'hidden'])
          && isActiveUser(data.userId)
          && reviewId == data.siteId + '_' + data.userId
          && data.rating is int && isInRange(data.rating, 1, 5)
          && data.difficulty is int && isInRange(data.difficulty, 1, 5)
          && (data.visibilityM == null || isInRange(data.visibilityM, 0, 100))
          && isText(data.text, 20, 2000)
          && isPastTimestamp(data.diveDate)
          && data.updatedAt == request.time
          && data.hidden == false;
      }

      function isReviewable(data, site) {
        return matchesSite(data, site) && site.createdBy != data.userId;
      }

      // A missing review is readable, so a listener on the caller's own review stays open until it exists.
      allow get: if resource == null;
      allow read: if canRead(resource.data, 'userId');
      allow create: if isValidReview(request.resource.data)
        && isReviewable(request.resource.data, getData('sites', request.resource.data.siteId));
      allow update: if isValidReview(request.resource.data)
        && keepsFields(['userId', 'siteId', 'hidden'])
        && (keepsFields(['siteName', 'lat', 'lng'])
            || isReviewable(request.resource.data, getData('sites', resource.data.siteId)));
      allow delete: if canDelete();
    }

    match /sightings/{sightingId} {
      function isValidSighting(data) {
        return hasExactKeys(data, ['userId', 'photoUrl', 'thumbnailUrl', 'taxonId', 'taxonName', 'commonName',
                                   'lat', 'lng', 'siteId', 'siteName', 'seenAt', 'diveDate', 'depthM', 'note',
                                   'createdAt', 'hidden'])
          && isActiveUser(data.userId)
          && sightingId.matches('[A-Za-z0-9-]{1,128}_[A-Za-z0-9-]{1,64}')
          && sightingId.split('_')[0] == data.userId
          && isOwnPhotoPath(data.photoUrl)
          && isOwnPhotoPath(data.thumbnailUrl)
          && data.taxonId is int && data.taxonId >= 0
          && isText(data.taxonName, 1, 120)
          && (data.commonName == null || isText(data.commonName, 1, 120))
          && isPastTimestamp(data.seenAt)
          && isPastTimestamp(data.diveDate)
          && (data.depthM == null || isInRange(data.depthM, 0, 200))
          && isText(data.note, 0, 500)
          && data.hidden == false;
      }

      function hasValidLocation(data) {
        return data.siteId == null
          ? data.siteName == null && isApproximatePosition(data.lat, data.lng)
          : matchesSite(data, getData('sites', data.siteId));
      }

      // A missing sighting is readable, so a retry can find out whether its first attempt was stored.
      allow get: if resource == null;
      allow read: if canRead(resource.data, 'userId');
      allow create: if isValidSighting(request.resource.data)
        && hasValidLocation(request.resource.data)
        && request.resource.data.createdAt == request.time;
      allow update: if isValidSighting(request.resource.data)
        && keepsFields(['userId', 'createdAt', 'hidden'])
        && (keepsFields(['siteId', 'siteName', 'lat', 'lng']) || hasValidLocation(request.resource.data));
      allow delete: if canDelete();
    }

    // Moderation

    match /reports/{reportId} {
      allow read: if isModerator();
    }

    match /reportCases/{caseId} {
      allow read: if isModerator();
    }
  }
}
