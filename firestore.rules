rules_version = '2';

// Clients read; the server writes. The only exceptions are a user's own documents.
// Whatever is not named here, such as password hashes and receipts, is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function account() {
      return get(/databases/$(database)/documents/profiles/$(request.auth.uid)).data;
    }

    // A token outlives a dismissal or a password reset by up to an hour. The profile does not.
    function isCurrent(profile) {
      return profile.get('active', true)
        && profile.get('epoch', 0) == request.auth.token.get('epoch', profile.role == 'guest' ? 0 : -1);
    }

    function worksAt(venueId) {
      return request.auth != null
        && venueId is string
        && request.auth.token.get('venueId', null) == venueId
        && account().venueId == venueId
        && isCurrent(account());
    }

    function worksAs(venueId, roles) {
      return worksAt(venueId)
        && account().get('roles', []).concat([account().role]).hasAny(roles.concat(['manager']));
    }

    function manages(venueId) {
      return worksAs(venueId, []);
    }

    // The bar never needs a guest's name or phone.
    function isGuestOrFrontOfHouse() {
      return isUser(resource.data.guestId) || worksAs(resource.data.venueId, ['door', 'waiter']);
    }

    function isManagerOr(staffField) {
      return manages(resource.data.venueId)
        || (isUser(resource.data[staffField]) && worksAt(resource.data.venueId));
    }

    function changed() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    match /venues/{venueId} {
      allow read: if resource.data.active == true || manages(venueId);
    }

    match /events/{eventId} {
      allow read: if resource.data.status in ['published', 'cancelled']
        || manages(resource.data.venueId);
    }

    match /tables/{tableId} {
      allow read: if true;
    }

    match /areas/{areaId} {
      allow read: if true;
    }

    match /menuItems/{itemId} {
      allow read: if true;
    }

    match /tableLocks/{lockId} {
      allow read: if true;
    }

    match /bookings/{bookingId} {
      allow read: if isGuestOrFrontOfHouse();
    }

    match /waiterCalls/{callId} {
      allow read: if isGuestOrFrontOfHouse();
    }

    match /payments/{paymentId} {
      allow read: if isGuestOrFrontOfHouse();
    }

    match /orders/{orderId} {
      allow read: if isUser(resource.data.guestId) || worksAt(resource.data.venueId);
    }

    match /shifts/{shiftId} {
      allow read: if worksAt(resource.data.venueId);
    }

    match /entries/{entryId} {
      allow read: if worksAt(resource.data.venueId);
    }

    match /staffNotes/{noteId} {
      allow read: if worksAt(resource.data.venueId);
    }

    match /conflicts/{conflictId} {
      allow read: if isManagerOr('senderId');
    }

    match /corrections/{correctionId} {
      allow read: if isManagerOr('senderId');
    }

    match /cashUps/{cashUpId} {
      allow read: if isManagerOr('staffId');
    }

    match /notices/{noticeId} {
      allow read: if isUser(resource.data.guestId);
      allow update: if isUser(resource.data.guestId)
        && changed().hasOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }

    match /profiles/{userId} {
      function isOwner() {
        return isUser(userId) && isCurrent(account());
      }

      function isValidEdit(profile) {
        return changed().hasOnly(['displayName', 'phone', 'language'])
          && (!('displayName' in changed())
            || (isText(profile.displayName, 80) && profile.displayName.trim() != ''))
          && (!('phone' in changed()) || profile.phone.matches('^[+]?[0-9 ().-]{4,31}$'))
          && (!('language' in changed()) || profile.language in ['en', 'fr']);
      }

      // Readable with an outdated token too: this is how a phone learns that it must sign out.
      allow read: if isUser(userId) || manages(resource.data.venueId);
      allow update: if isOwner() && isValidEdit(request.resource.data);

      match /devices/{deviceId} {
        function isValidDevice(device) {
          return device.keys().hasOnly(['token', 'platform', 'updatedAt'])
            && isText(device.token, 4096)
            && device.platform in ['ios', 'android', 'web']
            && device.updatedAt == request.time;
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isValidDevice(request.resource.data);
      }

      match /usage/{batchId} {
        // Names of screens and actions only: no spaces or digits, so no free text and no ids.
        function isValidBatch(batch) {
          return batch.keys().hasOnly(['events', 'createdAt', 'expiresAt'])
            && batch.events.size() <= 100
            && (batch.events.join(',') + ',').matches('^([-A-Za-z:/_+]{1,60},)+$')
            && batch.events.join(',').size() <= 6100
            && batch.createdAt == request.time
            && batch.expiresAt <= request.time + duration.value(100, 'd');
        }

        allow read, delete: if isOwner();
        allow create: if isOwner() && isValidBatch(request.resource.data);
      }
    }
  }
}
