export const settings = {
  title: 'Settings',
  sections: {
    coaching: 'Coaching',
    purchases: 'Purchases',
    language: 'Language',
    data: 'Your data',
  },
  teamHint: 'Names and shirt numbers',
  formationsHint: 'Starting positions that you saved',
  replayTutorial: 'Replay the tutorial',
  replayTutorialHint: 'Pass, run, shoot and play',
  plans: {
    free: 'Unlimited flows, or just no ads',
    adsRemoved: 'Ads removed',
    unlimited: 'Unlimited flows, no ads',
  },
  deviceLanguage: 'Same as this device',
  privacy: {
    policy: 'Privacy policy',
    title: 'Stays on this device',
    message:
      'Your flows, notes and team are stored on this device. Paralela has no account, server or tracking, and shares only what you choose to send.',
    systemBackup:
      "If this device backs up to iCloud or Google, that backup can include your library. Purchases go through the device's app store.",
  },
  version: 'Version %{version}',
};
