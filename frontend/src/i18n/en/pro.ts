export const pro = {
  upgrade: {
    title: 'Fuelmark Pro',
    subtitle: 'Scanning and logging stay free.',
    benefits: {
      workout: { title: 'Unlimited AI workouts', detail: 'Fit to your time, gear and sore spots' },
      plan: { title: 'Meal plans', detail: 'Up to 7 days, around your restrictions' },
      photo: { title: 'Macros from a photo', detail: 'Snap your plate, check the estimate' },
    },
    purchase: 'Upgrade for {{price}} a month',
    purchaseWithoutPrice: 'Upgrade',
    renewal: 'Renews monthly. Cancel any time in your app store.',
    restore: 'Restore purchases',
    terms: 'Terms',
    privacy: 'Privacy',
    activated: 'Fuelmark Pro is active',
  },
  consent: {
    title: 'Share with an AI model?',
    message:
      'Fuelmark can ask a third-party AI model for help. It gets only what the feature you use needs, never your username or email.',
    sharedData: {
      workout: {
        title: 'Workouts',
        detail: 'Age, goals, your request and the exercises that fit it',
      },
      plan: { title: 'Meal plans', detail: 'Goals, targets, food preferences and restrictions' },
      photo: { title: 'Plate photos', detail: 'The photo you choose to analyze' },
    },
    allow: 'Allow',
    decline: {
      workout: 'Use the built-in generator',
      plan: 'Use the built-in planner',
      photo: 'Not now',
    },
    changeLater: 'You can change this any time in Profile.',
  },
  errors: {
    storeUnavailable: 'The store isn’t available, so Pro can’t be bought right now.',
    purchaseFailed: 'The store couldn’t complete the purchase. Try again.',
    purchaseNotFound: 'This store account has no Pro subscription to restore.',
    receiptInvalid: 'We couldn’t confirm that purchase. Contact support if you were charged.',
    receiptExpired: 'That subscription has ended.',
    receiptInUse: 'That subscription belongs to another Fuelmark account.',
    modelNotConfigured: 'Photo analysis isn’t available right now.',
    aiConsentRequired: 'This needs your permission to share with an AI model.',
    modelFailed: 'The AI model didn’t give a usable answer. Try again.',
    workoutTooFewExercises: 'Too few exercises avoid all of those sore areas with this equipment.',
    workoutFinishUnavailable: 'That finish would load a sore area. Choose another finish.',
    workoutDurationTooLong:
      'With these sore areas and this equipment, a workout can last up to {{maxMinutes}} minutes.',
    workoutNoAlternative: 'No other exercise fits here with your equipment and sore areas.',
    workoutDraftExpired: 'Newer workouts replaced this one. Regenerate to continue.',
  },
  validation: {},
} as const;
