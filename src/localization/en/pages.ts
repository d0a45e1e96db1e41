export const pages = {
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'Exercise at your own pace',
        body: 'Onemat gives general exercise guidance, not medical advice, and promises no result. You decide whether a move is right for you. If you are unsure of your health, ask a doctor first.',
      },
      {
        heading: 'What is free',
        body: 'The first course is free for good. Every other course needs full access. There is no free trial.',
      },
      {
        heading: 'Subscriptions',
        body: 'The App Store or Google Play charges you when you confirm, and again each month or year until you cancel in your store account, at least 24 hours before the period ends. You keep access until then. Deleting the app does not cancel a subscription.',
      },
      {
        heading: 'Lifetime',
        body: 'One payment unlocks every course for as long as you use the same store account. It does not cancel a subscription that you already have.',
      },
      {
        heading: 'Refunds and restoring',
        body: 'The store handles refunds under its own rules. On a new phone, choose Restore purchases in Settings.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'No account, no uploads',
        body: 'Your workouts and settings are stored on your phone and your watch, and pass directly between the two. They are left out of cloud backups, so deleting the app deletes them.',
      },
      {
        heading: 'Health',
        body: 'With your permission, Onemat writes finished workouts to Apple Health or Health Connect, and reads your weight to estimate calories. The watch reads heart rate and energy during a workout. Entries stay in Health until you delete them there.',
      },
      {
        heading: 'Usage counts',
        body: 'Onemat counts events such as “a workout was started”, and crashes by their kind. Only an event’s name and its count can be shared: no name, identifier, workout or health value. This version keeps the counts on your phone and sends none. Switching usage data off in Settings deletes them and stops the counting.',
      },
      {
        heading: 'Purchases',
        body: 'The App Store or Google Play handles payment. Onemat learns only which plan you own and until when.',
      },
    ],
  },
  credits: { title: 'Credits', voice: 'Voice', music: 'Music', fonts: 'Fonts', icons: 'Icons' },
};
