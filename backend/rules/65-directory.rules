    // Directory. Functions make every write.

    match /directoryProfiles/{userId} {
      allow get: if isOwner(userId) || isAdmin() || (isMember() && resource.data.verified == true);
      allow list: if isMember() && request.query.limit <= 50 && resource.data.verified == true;
    }

    match /verificationRequests/{userId} {
      allow get: if isOwner(userId);
      allow read: if isAdmin();
    }

    match /contactRequests/{requestId} {
      allow read: if isOwner(resource.data.senderId);
      allow read: if isOwner(resource.data.recipientId);
    }
