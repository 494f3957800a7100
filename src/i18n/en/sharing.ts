export const sharing = {
  formats: {
    video: {
      title: 'Video',
      subtitle: 'MP4, plays in any chat app',
      progress: 'Making your video… %{percent}%',
      ready: 'Your video is ready',
    },
    image: {
      title: 'Image',
      subtitle: 'PNG of this moment',
      progress: 'Making your image…',
      ready: 'Your image is ready',
    },
    stepSheet: {
      title: 'Step sheet',
      subtitle: 'The whole play in one picture',
      progress: 'Making your step sheet…',
      ready: 'Your step sheet is ready',
    },
    planSheet: {
      title: 'Plan sheet',
      subtitle: 'A4 pages that anyone can open',
      progress: 'Making your plan sheet… %{percent}%',
      ready: 'Your plan sheet is ready',
    },
    flowFile: {
      title: 'Flow file',
      subtitle: 'Teammates can edit it',
      progress: 'Making your file…',
    },
    noteFile: {
      title: 'Note file',
      subtitle: 'Teammates get the note and its flows',
      progress: 'Making your file…',
    },
  },
  overviewImage: 'PNG of the first moves',
  needsAction: 'Add an action first',
  needsEntry: 'Add an entry first',
  invalidAction:
    'Action %{number} needs fixing. Videos and pictures stop before it.',
  numbersOnly: {
    title: 'Numbers only',
    subtitle: "Leave players' names off the pieces",
  },
  errors: {
    failed:
      "Couldn't finish. Keep Paralela open and check that this device has free space.",
    flowTooLarge:
      'This flow is too big for one file. Remove some annotations or recorded defence.',
    noteTooLarge: 'This note is too big for one file. Split it into two notes.',
    shareFailed: "Couldn't open sharing. Please try again.",
    saveFailed: "Couldn't save to Photos. Please try again.",
  },
  saveToPhotos: 'Save to Photos',
  savedToPhotos: 'Saved to Photos',
  photosDenied:
    "Paralela isn't allowed to add to Photos. You can allow it in your device's settings.",
  preview: 'Preview',
  otherFormats: 'Other formats',
  pageCount: {one: '%{count} page', other: '%{count} pages'},
  /** Text that is drawn in videos and pictures. A player is "#7 Ken", "#7" or "GK". */
  captions: {
    shirtNumber: '#%{number}',
    pass: '%{actor} passes to %{target}',
    throughPass: '%{actor} plays %{target} through',
    run: '%{actor} runs',
    block: '%{actor} blocks',
    dribble: '%{actor} dribbles',
    shot: '%{actor} shoots',
    winBall: '%{actor} wins the ball from %{target}',
    start: 'Starting positions',
    end: 'Final positions',
    stepNumber: 'Step %{number} of %{total}',
    pageNumber: 'Page %{number} of %{total}',
    continued: 'Continued',
  },
  /** Ends the step sheet's file name: one short word, with no punctuation. */
  stepSheetFileSuffix: 'steps',
};
