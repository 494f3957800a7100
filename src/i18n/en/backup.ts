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
  failed: "Couldn't back up. Check your free space.",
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
  preview: {
    title: 'Restore',
    heading: 'Library backup',
    counts: {
      flows: {one: '%{count} flow', other: '%{count} flows'},
      notes: {one: '%{count} note', other: '%{count} notes'},
      folders: {one: '%{count} folder', other: '%{count} folders'},
      formations: {one: '%{count} formation', other: '%{count} formations'},
      members: {one: '%{count} member', other: '%{count} members'},
    },
    team: 'Team',
    added: {one: '%{count} to add', other: '%{count} to add'},
    updated: {one: '%{count} to update', other: '%{count} to update'},
    teamChanged: 'To restore',
    noChange: 'No change',
    mergeHint: 'Nothing is deleted, and newer work on this device is kept.',
    upToDate:
      'This device already has everything in this backup, or a newer version of it.',
    overCap: {
      one: '%{count} flow is over your %{max} free flows. It comes back marked Received, and you can still edit it.',
      other:
        '%{count} flows are over your %{max} free flows. They come back marked Received, and you can still edit them.',
    },
    blocked: {
      one: "%{count} item is damaged on this device and won't be replaced. To get the backup's copy, delete it from your library and restore again.",
      other:
        "%{count} items are damaged on this device and won't be replaced. To get the backup's copies, delete them from your library and restore again.",
    },
    restore: 'Restore',
    restored: 'Backup restored',
    writeFailed:
      "Couldn't save, so nothing has changed. Check that this device has free space.",
  },
};
