rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Common checks. Whatever no rule allows is denied.

    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // ID tokens outlive account deletion, so access also requires an active user document.
    function isMember() {
      return request.auth != null && getUser().isActive;
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && getUser().isActive;
    }

    function isAdmin() {
      return isMember() && getUser().role == 'admin' && !getUser().isSuspended;
    }

    function hasFields(data, fields) {
      return data is map && data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isNumber(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isOptionalNumber(value, minimum, maximum) {
      return value == null || isNumber(value, minimum, maximum);
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isSubset(value, allowedValues) {
      return isList(value, allowedValues.size()) && value.hasOnly(allowedValues);
    }

    function isLocalDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isMacros(value) {
      return hasFields(value, ['kcal', 'protein', 'carbs', 'fat', 'fiber'])
        && isOptionalNumber(value.kcal, 0, 50000)
        && isOptionalNumber(value.protein, 0, 5000)
        && isOptionalNumber(value.carbs, 0, 5000)
        && isOptionalNumber(value.fat, 0, 5000)
        && isOptionalNumber(value.fiber, 0, 5000);
    }

    // A write of the sync queue: by the owner, and newer than the stored version.
    function isSyncedWrite(userId, recordId) {
      let data = request.resource.data;
      return isOwner(userId)
        && data.id == recordId
        && data.editedAt is int
        && (resource == null || data.editedAt > resource.data.editedAt);
    }

    function isTombstone(data) {
      return hasFields(data, ['id', 'editedAt', 'isDeleted']) && data.isDeleted == true;
    }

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

    // Workouts

    function isWorkoutLog(data) {
      return hasFields(data, ['id', 'editedAt', 'title', 'date', 'startedAt', 'endedAt',
          'completedSets', 'notes', 'workoutId', 'exercises', 'exerciseIds'])
        && isText(data.title, 200)
        && isLocalDate(data.date)
        && data.startedAt is int
        && data.endedAt is int
        && data.endedAt >= data.startedAt
        && data.completedSets is int
        && isNumber(data.completedSets, 0, 6000)
        && isText(data.notes, 5000)
        && isOptionalText(data.workoutId, 200)
        && isList(data.exercises, 60)
        && isList(data.exerciseIds, 60);
    }

    match /users/{userId}/workoutLogs/{logId} {
      allow read: if isOwner(userId);
      allow create, update: if isSyncedWrite(userId, logId)
        && (isTombstone(request.resource.data) || isWorkoutLog(request.resource.data));
    }

    function isManualWorkout(data) {
      return hasFields(data, ['id', 'editedAt', 'title', 'minutes', 'blocks', 'origin', 'inputs',
          'createdAt'])
        && isText(data.title, 200)
        && data.minutes is int
        && isList(data.blocks, 60)
        && data.origin == 'manual'
        && data.inputs == null
        && data.createdAt is int;
    }

    // A new document and a tombstone have no origin, and the owner may write over both.
    function getStoredWorkoutOrigin() {
      return resource == null ? 'manual' : resource.data.get('origin', 'manual');
    }

    // The owner may delete a generated workout, but only the server writes one.
    match /users/{userId}/workouts/{workoutId} {
      allow read: if isOwner(userId);
      allow create, update: if isSyncedWrite(userId, workoutId)
        && (isTombstone(request.resource.data)
          ? getStoredWorkoutOrigin() in ['manual', 'ai']
          : getStoredWorkoutOrigin() == 'manual' && isManualWorkout(request.resource.data));
    }

    function isCustomExercise(data) {
      return hasFields(data, ['id', 'editedAt', 'name', 'tracking', 'primaryMuscles', 'equipment'])
        && isText(data.name, 200)
        && data.tracking in ['loadAndReps', 'reps', 'assistedReps', 'time', 'loadAndTime',
          'distanceAndTime']
        && isList(data.primaryMuscles, 17)
        && isList(data.equipment, 8);
    }

    match /users/{userId}/customExercises/{exerciseId} {
      allow read: if isOwner(userId);
      allow create, update: if isSyncedWrite(userId, exerciseId)
        && (isTombstone(request.resource.data) || isCustomExercise(request.resource.data));
    }

    match /users/{userId}/exerciseSummaries/{exerciseId} {
      allow read: if isOwner(userId);
    }

    // Meal plans

    match /users/{userId}/mealPlans/{planId} {
      allow read: if isOwner(userId);
    }

    // Feed. Functions make every write.

    function canReadPost(post) {
      return post.status == 'visible' || post.authorId == request.auth.uid || isAdmin();
    }

    match /posts/{postId} {
      allow get: if isMember() && (resource == null || canReadPost(resource.data));
      allow list: if isMember() && request.query.limit <= 50 && canReadPost(resource.data);
    }

    match /comments/{commentId} {
      allow list: if isMember()
        && request.query.limit <= 50
        && canReadPost(get(/databases/$(database)/documents/posts/$(resource.data.postId)).data);
    }

    match /likes/{likeId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.blockerId);
    }

    match /reports/{reportId} {
      allow read: if isAdmin();
    }

    match /suspensions/{userId} {
      allow read: if isAdmin();
    }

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

    // Market and referrals

    match /listings/{listingId} {
      allow get: if isMember();
      allow list: if isMember() && request.query.limit <= 50;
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

    // Trainers. A client's logs reach a trainer only through functions, which check the link.

    match /clientLinks/{linkId} {
      allow read: if isOwner(resource.data.clientId);
      allow read: if isOwner(resource.data.trainerId);
    }

    function isAssignedProgram(program) {
      let linkId = program.trainerId + ':' + request.auth.uid;
      let link = get(/databases/$(database)/documents/clientLinks/$(linkId)).data;
      return link.state == 'active' && link.assignment.programId == program.id;
    }

    match /programs/{programId} {
      allow get: if isOwner(resource.data.trainerId)
        || (isMember() && isAssignedProgram(resource.data));
    }

    // Support

    match /supportTickets/{ticketId} {
      allow read: if isAdmin();
    }
  }
}
