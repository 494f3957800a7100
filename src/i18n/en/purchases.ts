export const purchases = {
  store: {
    title: 'Store',
    free: {
      title: 'Room for every play',
      message:
        "Notes are always free, and flows that you receive don't count toward the limit.",
    },
    unlimited: {
      title: 'Everything is unlocked',
      message: 'Thank you for supporting Paralela.',
    },
    usage: '%{used} of %{max} free flows used',
    footnote:
      'No subscription. Purchases belong to your store account, so you can restore them on a new device.',
  },
  reasons: {
    flowLimit: {
      title: 'Your playbook is full',
      message:
        'You have used all %{max} free flows. Unlock more, or delete a flow to free a slot.',
    },
    ads: {
      title: 'Coach without ads',
      message:
        'Either purchase removes the ads for good. There is no subscription.',
    },
  },
  products: {
    unlimited_flows: {
      title: 'Unlimited flows',
      purchased: 'Unlimited flows unlocked. Thank you!',
    },
    remove_ads: {title: 'Remove ads', purchased: 'Ads removed. Thank you!'},
  },
  benefits: {flows: 'As many flows as you like', noAds: 'No ads'},
  payOnce: 'Pay once',
  unlock: 'Unlock',
  unlockFor: 'Unlock for %{price}',
  buy: 'Buy',
  removeAdsFor: 'Remove ads for %{price}',
  limitStays: 'The %{max}-flow limit stays',
  included: 'Included in Unlimited flows',
  owned: 'Owned',
  pending: {
    title: 'Waiting for approval',
    message: 'It unlocks by itself once the payment goes through.',
  },
  cancelled: "Purchase cancelled. You weren't charged.",
  restore: 'Restore purchases',
  restored: 'Your purchases are restored',
  nothingToRestore: 'This store account has no purchases to restore',
  failures: {
    network: "Can't reach the store. Check your connection.",
    unavailable:
      "Purchases aren't available. Check that you're signed in to the store.",
    flagWrite:
      "Your purchase is unlocked, but couldn't be saved on this device.",
  },
  countFailed: "Couldn't check your flows. Please try again.",
  /** The banner has one line for each text, of about 26 characters. */
  banner: {
    label: 'Ad',
    title: 'Room for every play',
    message: 'Go unlimited. Pay once.',
  },
};
