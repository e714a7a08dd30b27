    // Market and referrals

    match /listings/{listingId} {
      allow read: if isMember();
    }

    match /referrals/{orderId} {
      allow read: if isAdmin() || isOwner(resource.data.trainerId);
    }

    match /users/{userId}/earnings/{currency} {
      allow read: if isOwner(userId);
    }

    match /clientSubscriptions/{subscriptionId} {
      // The id is `{trainerId}:{clientId}`, so that a party also learns that there is none.
      allow get: if isMember() && request.auth.uid in subscriptionId.split(':');
      allow list: if isOwner(resource.data.trainerId);
    }
