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
