export const common = {
  appName: 'Paralela',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  more: 'More',
  rename: 'Rename',
  retry: 'Try again',
  save: 'Save',
  share: 'Share',
  title: 'Title',
  name: 'Name',
  required: "This can't be empty",
  tooLong: 'Use %{max} characters or fewer',
  saveFailed: "Couldn't save. Please try again.",
  deleteFailed: "Couldn't delete. Please try again.",
  discard: {
    title: 'Discard what you typed?',
    message: "It hasn't been saved.",
    confirm: 'Discard',
  },
  unsavedChanges: "Couldn't save. Your work is kept while the app stays open.",
  loadFailed: {
    title: "Couldn't load this",
    message: 'Nothing has been deleted. Please try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved work is safe. Try this screen again.',
  },
  startupFailed: {
    title: "Can't open your library",
    message:
      'Nothing has been deleted. Check that this device has free space and the latest Paralela, then try again.',
  },
  time: {
    justNow: 'Just now',
    minutesAgo: '%{minutes} min ago',
    hoursAgo: '%{hours} h ago',
    yesterday: 'Yesterday',
  },
  /** date-fns format patterns. */
  datePatterns: {dayMonth: 'd MMM', full: 'd MMM yyyy'},
  seconds: '%{value} s',
  metres: '%{value} m',
};
