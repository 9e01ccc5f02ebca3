export const plus = {
  name: 'Skysill Plus',
  summary: 'Realistic scenery, Daily Mix and your own wallpaper',
  status: {
    free: 'Get Plus',
    preview: 'Free preview',
    plus: 'Plus is active',
    previewEnded: 'Your free preview has ended',
    subscriptionEnded: 'Your subscription has ended',
    unverified: 'Plus could not be confirmed',
  },
  timeLeft: {
    days_one: '{{count}} day left',
    days_other: '{{count}} days left',
    hours_one: '{{count}} hour left',
    hours_other: '{{count}} hours left',
    minutes_one: '{{count}} minute left',
    minutes_other: '{{count}} minutes left',
  },
  previewStatus: 'Free preview: {{timeLeft}}',
  manage: 'Manage subscription',
  restore: 'Restore purchases',
  restored: 'Plus is restored.',
  headline: 'Your weather, with a view',
  benefits: {
    realistic: {
      title: 'Realistic scenery',
      body: 'Six landscapes, lit by your sun and weather.',
    },
    dailyMix: { title: 'Daily Mix', body: 'A different scene every day, from all twelve.' },
    live: { title: 'Live wallpaper', body: 'Your home screen follows the sky outside.' },
    still: { title: 'Wallpaper pictures', body: 'Save any scene as a still for your screen.' },
  },
  subscribe: 'Subscribe monthly',
  subscribeFor: 'Subscribe for {{price}} a month',
  startPreview: 'Start 3-day free preview',
  previewTerms: 'The preview ends by itself and never charges you.',
  renewalTerms: 'Renews monthly until you cancel in your app store.',
  success: {
    plus: { title: 'Welcome to Plus', body: 'Every scene is yours. Thank you for your support.' },
    preview: {
      title: 'Your free preview has started',
      body: 'Every scene is yours until it ends. Nothing renews, and there is nothing to cancel.',
    },
    continue: 'Continue',
  },
  notices: {
    unreachable: {
      title: 'The store cannot be reached',
      body: 'Check your connection to see the price.',
    },
    pending: {
      title: 'Waiting for payment',
      body: 'Plus unlocks as soon as the store confirms it.',
    },
    previewUsed: {
      title: 'Preview already used',
      body: 'The free preview can be started only once.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      body: 'This store account has no active Plus subscription.',
    },
    purchaseFailed: {
      title: 'That did not go through',
      body: 'Try again. If you were charged, choose Restore purchases.',
    },
    restoreFailed: {
      title: 'Could not restore',
      body: 'The store did not answer. Check your connection and try again.',
    },
  },
  prompt: {
    story: 'You are back on Story scenes.',
    staticWallpaper: 'Your wallpaper is a still picture without Plus.',
    unverified: 'Go online so the store can confirm it.',
    action: 'See Plus',
  },
  terms: {
    title: 'Terms of use',
    link: 'Terms',
    use: {
      title: 'Using Skysill',
      body: 'Skysill is for everyday planning and is not an emergency warning service. Forecasts can be wrong. The scenes are for your personal use on your own devices.',
    },
    subscription: {
      title: 'The subscription',
      body: 'Plus costs the monthly price shown before you buy, charged to your app store account. It renews each month unless you cancel at least 24 hours before the month ends. You can cancel at any time in your app store’s subscription settings, and keep Plus until the end of the paid month.',
    },
    preview: {
      title: 'The free preview',
      body: 'The preview unlocks all of Plus for 72 hours and can be started once. It never renews and never becomes a subscription.',
    },
    ending: {
      title: 'When Plus ends',
      body: 'Your scene returns to Story and a live wallpaper becomes a still picture. Forecasts, advice, notifications and the widget stay free. If the store cannot be reached, a subscription keeps working for three days.',
    },
    refunds: {
      title: 'Refunds',
      body: 'Your app store handles payments and refunds under its own terms, which also apply. Deleting the app or its data does not cancel a subscription.',
    },
  },
};
