export const importing = {
  title: 'Import',
  import: 'Import',
  defenceModes: {
    auto: 'Auto defence',
    manual: 'Manual defence',
    none: 'No defence',
  },
  capHint: "Received flows don't count toward your %{max}",
  flowImported: 'Added to your flows',
  noteImported: 'Added to your notes',
  writeFailed:
    "Couldn't save, so nothing was imported. Check that this device has free space.",
  pickerFailed: "Couldn't open your files. Please try again.",
  cannotOpen: "Can't open this file",
  chooseAnother: 'Choose another file',
  causes: {
    unreadable: "It couldn't be read. Download it again.",
    tooLarge: "It's too big to be a Paralela file.",
    unknownFormat: "It isn't a Paralela flow, note or backup.",
    newerVersion: 'It needs a newer version of Paralela.',
    limitExceeded: 'It holds more than Paralela allows.',
    invalidContent: "It's damaged or incomplete.",
  },
};
