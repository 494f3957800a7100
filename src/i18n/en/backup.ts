export const backup = {
  backUp: {
    title: 'Back up library',
    subtitle: 'Save everything in one file, and keep it off this device',
    pending: 'Making your backup…',
  },
  restore: {
    title: 'Restore from a backup',
    subtitle: 'Adds what is missing and keeps newer work',
  },
  openFile: {
    title: 'Open a flow or note file',
    subtitle: 'A .ffl or .ffn file that someone sent you',
  },
  emptyLibrary: 'Nothing to back up yet. Make a flow first.',
  failed: "Couldn't make the backup. Check that this device has free space.",
  tooLarge:
    'Your library is over the %{megabytes} MB backup limit. Share and delete some flows, then try again.',
  unreadable: {
    title: {
      one: "%{count} item can't be backed up",
      other: "%{count} items can't be backed up",
    },
    message: {
      one: 'It is damaged. It stays on this device, but the backup will not include it.',
      other:
        'They are damaged. They stay on this device, but the backup will not include them.',
    },
    confirm: 'Back up the rest',
  },
  moreItems: {one: '+ %{count} more', other: '+ %{count} more'},
};
