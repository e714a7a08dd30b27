    // Accounts

    function isProfile(data) {
      return (data.birthYear == null
          || (data.birthYear is int && isNumber(data.birthYear, 1900, request.time.year() - 13)))
        && isSubset(data.goals, ['strength', 'muscle', 'fatLoss', 'endurance', 'mobility',
          'recovery', 'generalHealth'])
        && isSubset(data.restrictions, ['vegetarian', 'vegan', 'pescatarian', 'gluten', 'dairy',
          'egg', 'peanut', 'treeNut', 'soy', 'fish', 'shellfish', 'sesame', 'pork'])
        && isSubset(data.equipment, ['dumbbells', 'barbell', 'kettlebell', 'bands', 'bench',
          'pullUpBar', 'machines', 'cardioMachines'])
        && isSubset(data.injuries, ['shoulders', 'neck', 'elbows', 'wrists', 'chest', 'back',
          'abdomen', 'hips', 'knees', 'ankles'])
        && data.isOnboarded is bool
        && data.hasAiConsent is bool;
    }

    match /users/{userId} {
      // Readable while missing or inactive: the app detects an unfinished sign-up or a deletion.
      allow get: if request.auth != null && request.auth.uid == userId;
      allow update: if isOwner(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['birthYear', 'goals',
          'restrictions', 'equipment', 'injuries', 'isOnboarded', 'hasAiConsent'])
        && isProfile(request.resource.data);
    }

    match /users/{userId}/media/{mediaId} {
      allow get: if isOwner(userId)
        || (isMember() && resource.data.audience == 'members')
        || (isAdmin() && resource.data.audience == 'admins');
      allow create: if isOwner(userId)
        && hasFields(request.resource.data, ['jpegBase64', 'audience'])
        && request.resource.data.audience == 'owner'
        && request.resource.data.jpegBase64 is string
        // The length of 500,000 bytes in Base64.
        && request.resource.data.jpegBase64.size() <= 666668;
      // A shared photo is deleted by the server, with the document that shows it.
      allow delete: if isOwner(userId) && (resource == null || resource.data.audience == 'owner');
    }

    match /users/{userId}/aiUsage/{usageId} {
      allow read: if isOwner(userId);
    }
