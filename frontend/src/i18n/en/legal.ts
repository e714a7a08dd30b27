export const legal = {
  contact: 'Questions? Write to {{email}}.',
  Terms: {
    title: 'Terms of Use',
    sections: [
      {
        heading: 'Who can use Fuelmark',
        text: 'You need to be 13 or older. Keep your password to yourself: you’re responsible for what is done with your account.',
      },
      {
        heading: 'Information, not advice',
        text: 'Fuelmark shows what a label lists and what regulators have published. It gives no medical advice and takes no side on what you should eat or do. Product data comes from members and public sources and can be wrong or out of date, and the flagged list isn’t exhaustive. If you have an allergy, always read the package.',
      },
      {
        heading: 'Workouts, meal plans and estimates',
        text: 'Generated workouts and meal plans follow the limits you enter, but they can’t assess your health. Photo analysis is an estimate. You decide what is right for you.',
      },
      {
        heading: 'What you add',
        text: 'Products you add or correct become part of the shared database and stay there, without your name, if you leave. Your posts and photos remain yours; you allow us to show them to other members until you delete them.',
      },
      {
        heading: 'Community rules',
        text: 'The feed is for people who trained that day. No links, discount codes, sales pitches, multi-level marketing, harassment or hate. You can report and block. Moderators can remove content and suspend accounts from sharing.',
      },
      {
        heading: 'Plans and purchases',
        text: 'Pro is billed by your app store and renews until you cancel it there. Deleting your account doesn’t cancel it. The Trainer plan, coaching subscriptions and Market orders are handled on our website. A verified trainer whose code you shop with earns 5% of the order.',
      },
      {
        heading: 'Trainers and studios',
        text: 'The verified badge means that a moderator reviewed the credentials they sent. Trainers and studios are independent of Fuelmark.',
      },
    ],
  },
  Privacy: {
    title: 'Privacy Policy',
    sections: [
      {
        heading: 'Your data is not sold',
        text: 'We don’t sell your data, show ads, or include trackers or analytics in the app.',
      },
      {
        heading: 'What we store',
        text: 'Your email, username, profile answers and plan; the meals, workouts, scans, steps and photos you log; generated workouts and meal plans; and your posts, comments, likes, reports, requests and support messages. It is stored with Google Firebase, and a recent part is kept on your phone so that the app works offline.',
      },
      {
        heading: 'What others can see',
        text: 'Members see your username, posts and comments, and your directory profile if you have one. Your logs are private. A trainer whose invitation you accept sees your workouts from that day on, and meals or steps only if you choose, until either of you ends it. Moderators see reports, support messages, verification requests and the label photos of reported products.',
      },
      {
        heading: 'Camera and photos',
        text: 'Barcodes are read on your phone. Photos are shrunk and stripped of location data before they leave it. Label photos are read on our own servers.',
      },
      {
        heading: 'Health and location',
        text: 'With your permission we read your step count, and nothing else, from your phone’s health store and save the daily total in your account. It is never used for marketing. Your location is used for a nearby search and isn’t saved, unless you add an approximate one to your own directory profile.',
      },
      {
        heading: 'AI features',
        text: 'If Fuelmark is connected to an outside AI model, we ask before sending it anything. It then receives your workout or meal plan request, or your plate photo, but never your name or email. You can withdraw consent in your profile.',
      },
      {
        heading: 'Export and deletion',
        text: 'You can export all your data for free, or delete your account, from your profile. Deletion removes your sign-in and everything linked to it. Products you added stay, without a link to you. If you earned referral shares as a trainer, those payout records are kept for accounting, also without a link to you.',
      },
    ],
  },
} as const;
