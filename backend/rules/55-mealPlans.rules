    // Meal plans

    match /users/{userId}/mealPlans/{planId} {
      allow read: if isOwner(userId);
    }
