export const home = {
  team: 'Team',
  settings: 'Settings',
  flowCounter: '%{used}/%{max} flows',
  flowCounterHint: 'Opens the store',
  library: 'Library',
  tabs: {flow: 'Flows', note: 'Notes'},
  newFlow: 'New flow',
  newNote: 'New note',
  browseSamples: 'Browse drill samples',
  defaultNoteTitle: 'Practice plan',
  search: {flow: 'Search flows', note: 'Search notes', clear: 'Clear search'},
  empty: {
    flow: {
      title: 'No flows yet',
      message: 'Draw a play with your finger.\nThe defence moves by itself.',
    },
    note: {
      title: 'No notes yet',
      message:
        'Line up your flows as a practice plan or a team talk, then play them in order.',
    },
  },
  emptyFolder: {
    title: 'This folder is empty',
    flow: "Tap + to make a flow here, or move one in from its card's menu.",
    note: "Tap + to make a note here, or move one in from its card's menu.",
  },
  noResults: {
    title: 'Nothing found',
    message: 'Try other words or fewer filters.',
  },
  showAll: {flow: 'Show all flows', note: 'Show all notes'},
  card: {
    menu: 'Options for %{title}',
    pinned: 'Pinned',
    received: 'Received',
    flowCount: {one: '%{count} flow', other: '%{count} flows'},
    /** Drawn under a number of minutes, inside a small ring. */
    minutesUnit: 'min',
    unreadable: "This is damaged and can't be opened",
    delete: 'Delete %{title}',
  },
  menu: {
    pin: 'Pin to top',
    unpin: 'Unpin',
    move: 'Move to folder',
    tags: 'Tags',
    duplicate: 'Duplicate',
  },
  copyTitle: '%{title} (copy)',
  duplicated: 'Made a copy',
  deleteItem: {
    title: 'Delete “%{title}”?',
    flow: "This can't be undone.",
    note: "Its flows stay in your library. This can't be undone.",
    /** A list of note titles follows. */
    usedFlow: {
      one: "This can't be undone. The flow will also be removed from this note:",
      other:
        "This can't be undone. The flow will also be removed from these %{count} notes:",
    },
  },
  folders: {
    title: 'Folders',
    all: 'All folders',
    none: 'No folder',
    picker: 'Folder: %{name}',
    create: 'New folder',
    renameTitle: 'Rename folder',
    rename: 'Rename %{name}',
    delete: 'Delete %{name}',
    deleteTitle: 'Delete the folder “%{name}”?',
    deleteMessage: 'Everything in it stays in your library.',
    duplicateName: 'You already have a folder with this name',
    moved: 'Moved to %{name}',
    removed: 'Removed from its folder',
  },
  tags: {
    newTag: 'New tag',
    placeholder: 'attack, warm-up',
    add: 'Add tag',
    remove: 'Remove %{tag}',
    suggestions: 'Your other tags',
    tooMany: 'Use %{max} tags or fewer',
  },
};
