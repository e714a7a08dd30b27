    // Meals, targets and steps

    function isNamedServing(data) {
      return isText(data.name, 120)
        && isText(data.servingSize, 60)
        && isOptionalNumber(data.servingGrams, 0.1, 5000);
    }

    function isMealAmount(data) {
      return data.grams == null
        ? isNumber(data.servings, 0.25, 20)
        : isNumber(data.grams, 0.1, 5000) && isNumber(data.servings, 0, 50000);
    }

    function isMealEntry(data) {
      return hasFields(data, ['id', 'editedAt', 'userId', 'date', 'slot', 'loggedAt', 'photoKey',
          'source', 'servings', 'grams', 'productId', 'genericFoodId', 'ownFoodId', 'name', 'brand',
          'servingSize', 'servingGrams', 'macros', 'tier', 'processingLevel', 'additiveIds',
          'flaggedIngredientIds'])
        && data.userId == request.auth.uid
        && isLocalDate(data.date)
        && data.slot in ['breakfast', 'lunch', 'dinner', 'snack']
        && data.loggedAt is int
        && isOptionalText(data.photoKey, 257)
        && data.source in ['search', 'barcode', 'photo', 'plan', 'manual']
        && isMealAmount(data)
        && isOptionalText(data.productId, 200)
        && isOptionalText(data.genericFoodId, 200)
        && isOptionalText(data.ownFoodId, 200)
        && isNamedServing(data)
        && isText(data.brand, 80)
        && isMacros(data.macros)
        && data.tier in [null, 'gold', 'silver', 'bronze', 'unverified']
        && data.processingLevel in [null, 1, 2, 3, 4]
        && isList(data.additiveIds, 500)
        && isList(data.flaggedIngredientIds, 500);
    }

    match /users/{userId}/mealEntries/{entryId} {
      allow read: if isOwner(userId);
      allow create, update: if isSyncedWrite(userId, entryId)
        && (isTombstone(request.resource.data) || isMealEntry(request.resource.data));
    }

    match /users/{userId}/mealSummaries/loggedDates {
      allow get: if isOwner(userId);
    }

    function isOwnFood(data) {
      return hasFields(data, ['id', 'editedAt', 'name', 'servingSize', 'servingGrams',
          'macrosPerServing', 'createdAt'])
        && isNamedServing(data)
        && isMacros(data.macrosPerServing)
        && data.createdAt is int;
    }

    match /users/{userId}/foods/{foodId} {
      allow read: if isOwner(userId);
      allow create, update: if isSyncedWrite(userId, foodId)
        && (isTombstone(request.resource.data) || isOwnFood(request.resource.data));
    }

    function isTargetsChange(data) {
      return hasFields(data, ['id', 'editedAt', 'date', 'targets'])
        && data.date == data.id
        && isLocalDate(data.date)
        && hasFields(data.targets, ['kcal', 'protein', 'carbs', 'fat', 'fiber'])
        && isNumber(data.targets.kcal, 800, 10000)
        && isNumber(data.targets.protein, 0, 600)
        && isNumber(data.targets.carbs, 0, 2000)
        && isNumber(data.targets.fat, 0, 600)
        && isNumber(data.targets.fiber, 0, 200);
    }

    match /users/{userId}/targets/{date} {
      allow read: if isOwner(userId);
      allow create, update: if isSyncedWrite(userId, date) && isTargetsChange(request.resource.data);
    }

    function isDailySteps(data) {
      return hasFields(data, ['id', 'editedAt', 'userId', 'date', 'steps'])
        && data.userId == request.auth.uid
        && data.date == data.id
        && isLocalDate(data.date)
        && data.steps is int
        && isNumber(data.steps, 1, 500000);
    }

    match /users/{userId}/dailySteps/{date} {
      allow read: if isOwner(userId);
      allow create, update: if isSyncedWrite(userId, date) && isDailySteps(request.resource.data);
    }
