export const settings = {
  version: 'Fuelmark {{version}}',
  sections: {
    preferences: 'Preferences',
    community: 'Community',
    data: 'Your data',
    help: 'Help and legal',
  },
  plan: {
    name: '{{plan}} plan',
    freeSummary: 'Unlimited scans and logs',
    activeUntil: 'Paid through {{date}}',
    upgrade: 'Upgrade',
    restore: 'Restore purchases',
  },
  aboutYou: {
    title: 'About you',
    summary: 'Age, goals, diet, equipment, injuries',
    saved: 'Profile saved',
  },
  targets: 'Daily targets',
  weightUnit: 'Weight unit',
  timerAlerts: {
    title: 'On-time rest alerts',
    summary: 'Allow Fuelmark under Alarms & reminders',
  },
  health: {
    title: 'Steps from health',
    off: 'Reads your step count only',
    connected: 'Connected',
    denied: 'Allow steps for Fuelmark in your phone’s health settings',
    unavailable: 'This phone has no health store',
  },
  aiConsent: {
    title: 'Third-party AI model',
    summary: 'Let Pro features send it your requests and plate photos',
  },
  links: {
    moderation: 'Moderation',
    trainerDashboard: 'Trainer dashboard',
    contactRequests: 'Contact requests',
    invite: 'Invites and codes',
    myTrainer: 'My trainer',
    getVerified: 'Get verified',
    directoryProfile: 'Directory profile',
    blockedMembers: 'Blocked members',
  },
  sync: {
    title: 'Sync status',
    upToDate: 'Everything is synced',
    upToDateMessage: 'What you log offline waits here until you’re connected.',
    unsent_one: '{{count}} change not synced',
    unsent_other: '{{count}} changes not synced',
    syncNow: 'Sync now',
    deleted: 'Deleted',
    refusedByServer: 'The server didn’t accept this change. It’s still on this phone.',
    photoMissing: 'The photo is no longer on this phone.',
    discardTitle: 'Discard this change?',
    discardMessage: 'It’s only on this phone, so it can’t be recovered.',
    kinds: {
      mealEntries: 'Meal entry',
      foods: 'Own food',
      targets: 'Daily targets',
      dailySteps: 'Steps',
      scanEvents: 'Scan',
      workoutLogs: 'Workout',
      workouts: 'Saved workout',
      customExercises: 'Custom exercise',
      photo: 'Photo',
    },
  },
  export: {
    title: 'Export your data',
    message: 'Your whole history, free on every plan. Save the file or send it anywhere.',
    progress: 'Collecting… {{documentCount}} so far',
    everything: {
      title: 'Everything',
      summary: 'One JSON file, photos included',
      action: 'Export everything',
    },
    meals: { title: 'Meals', summary: 'CSV, one row for each entry', action: 'Export meals' },
    workouts: {
      title: 'Workouts',
      summary: 'CSV, one row for each set',
      action: 'Export workouts',
    },
  },
  deletion: {
    title: 'Delete account',
    removedTitle: 'Deleted for good',
    removed:
      'Your sign-in, username, profile, logs, scans, posts, comments, likes, photos, plans, trainer links, support messages and the data on this phone.',
    keptTitle: 'What stays',
    kept: 'Products you added and a trainer’s payout records, without a link to you.',
    exportFirst: 'Export your data first',
    subscriptionWarning:
      'A subscription continues after deletion. Cancel Pro in your app store, and other plans on our website.',
    passwordHint: 'Enter it to confirm. This can’t be undone.',
    submit: 'Delete my account',
    done: 'Your account has been deleted.',
  },
  support: {
    title: 'Contact support',
    replyAddress: 'We’ll reply to {{email}}.',
    message: 'How can we help?',
    versionHint: 'Sent with your app version, {{version}}.',
    emailInstead: 'You can also write to {{email}}.',
    send: 'Send message',
    sent: 'Message sent',
  },
  tickets: {
    title: 'Support tickets',
    open: 'Open',
    closed: 'Closed',
    empty: { open: 'No open tickets', closed: 'No closed tickets' },
    emptyMessage: 'Messages from the support form arrive here.',
    reply: 'Reply',
    close: 'Close ticket',
    noMailApp: 'This phone has no mail app set up.',
  },
  sources: {
    title: 'Data sources and licenses',
    regulators: {
      title: 'Flagged additives',
      credit:
        'EU regulations, Health Canada’s lists (enforced by the CFIA) and US FDA rules and notices, as of December 2026. Compiled by an AI model, without legal review, and not exhaustive. Each flag shows its citation.',
    },
    products: {
      title: 'Products',
      credit:
        'Added by members and moderators. Imported products are from Open Food Facts contributors, under the Open Database License (ODbL), and say so.',
    },
    foods: {
      title: 'Generic foods and recipe nutrition',
      credit:
        'US Department of Agriculture, National Nutrient Database for Standard Reference, Release 28 (public domain).',
    },
    catalogs: {
      title: 'Exercises, recipes and additive names',
      credit:
        'Written and labeled for Fuelmark by an AI model. No clinician or dietitian has reviewed them.',
    },
    labelReading: {
      title: 'Label reading',
      credit: 'PaddleOCR PP-OCRv4 by Baidu (Apache License 2.0), on ONNX Runtime (MIT License).',
    },
    software: {
      title: 'Open-source software',
      credit:
        'React Native, Expo, React Navigation, TanStack Query, Ionicons and others (MIT License); the Firebase SDK (Apache License 2.0).',
    },
  },
} as const;
