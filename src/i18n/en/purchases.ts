export const purchases = {
  title: 'Purchases',
  products: {
    forecastPlan: {
      title: 'Forecast plan',
      description: 'Three days of wind, temperature and climbing index, readable offline.',
      buy: 'Buy a forecast plan',
    },
    adRemoval: {
      title: 'No ads',
      description: 'One payment takes the ad out of your Plans and Records lists for good.',
      buy: 'Remove ads',
    },
  },
  owned: 'Purchased',
  active: 'Active',
  activeUntil: 'Active until {{date}}',
  includedInMembership: 'Included in your membership',
  restore: 'Restore purchases',
  signedOut: 'Sign in to buy. Purchases are kept with your account.',
  offline: 'buying needs a signal',
  noStore: "This version of Shirube isn't connected to an app store.",
  alwaysFree:
    'The store shows the price before you pay. Maps, navigation, climbing notifications and sharing need no purchase.',
  outcomes: {
    purchased: { title: 'Purchase complete', message: 'Thank you. It is ready to use.' },
    restored: { title: 'Purchases restored', message: 'They are ready to use.' },
    unconfirmed: {
      title: 'Paid, and waiting to activate',
      message: "Your receipt is saved and will be sent again by itself. Don't buy it again.",
    },
    pending: {
      title: 'Waiting for the store',
      message: 'Once the payment is approved, tap "Restore purchases".',
    },
    cancelled: { title: 'Purchase cancelled', message: "You haven't been charged." },
    failed: {
      title: "The purchase didn't go through",
      message: 'Check your payment method in the store, then try again.',
    },
    receiptRefused: {
      title: "The store didn't confirm this purchase",
      message: 'If you were charged, try "Restore purchases" later, or ask the store for a refund.',
    },
    receiptUsed: {
      title: 'This purchase belongs to another account',
      message: 'Sign in with the Shirube account that bought it.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active purchases.',
    },
    unavailable: { title: 'Purchases are unavailable', message: "You haven't been charged." },
  },
  ad: {
    label: 'Ad',
    forecast: {
      title: 'Know the wind on the summit',
      message: 'The forecast plan gives you three days ahead, even offline.',
    },
    sharing: {
      title: 'Let family follow your climb',
      message: 'One link shows where you are. They need no app.',
    },
  },
};
