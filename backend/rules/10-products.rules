    // Products

    match /products/{productId} {
      allow get: if isMember();
      allow list: if isMember() && request.query.limit <= 50;
    }

    match /flaggedAdditives/current {
      allow get: if isMember();
    }

    match /productCorrections/{correctionId} {
      allow read: if isAdmin();
    }

    match /rescoringJobs/{jobId} {
      allow read: if isAdmin();
    }

    match /auditLog/{entryId} {
      allow read: if isAdmin();
    }

    function isScanEvent(data) {
      return hasFields(data, ['id', 'editedAt', 'productId', 'at', 'createdProduct', 'name',
          'brand', 'kind', 'tier', 'flagCount'])
        && isText(data.productId, 200)
        && data.at is int
        && data.createdProduct is bool
        && isText(data.name, 120)
        && isText(data.brand, 80)
        && data.kind in ['food', 'supplement']
        && data.tier in ['gold', 'silver', 'bronze', 'unverified']
        && data.flagCount is int
        && isNumber(data.flagCount, 0, 1000);
    }

    match /users/{userId}/scanEvents/{eventId} {
      allow read: if isOwner(userId);
      allow create, update: if isSyncedWrite(userId, eventId)
        && (isTombstone(request.resource.data) || isScanEvent(request.resource.data));
    }
