export const team = {
  title: 'Team',
  name: 'Team name',
  unnamed: 'Name your team',
  members: 'Members',
  memberCount: {one: '%{count} member', other: '%{count} members'},
  empty: {
    title: 'No members yet',
    message:
      'Add your squad once, then put their names and numbers on any play.',
  },
  assignHint:
    'To put a name on the court, open a flow, choose Set up and tap a player.',
  addMember: 'Add member',
  editMember: 'Edit member',
  editLabel: 'Edit %{number} %{name}',
  deleteLabel: 'Delete %{number} %{name}',
  deleteTitle: 'Delete %{number} %{name}?',
  deleteMessage:
    'Their name comes off every flow. The players stay on the court.',
  number: 'Number',
  add: 'Add',
  addHint: 'Add your players one after another.',
  added: "%{number} %{name} added. Who's next?",
  errors: {
    nameRequired: 'Enter a name',
    numberInvalid: 'Enter a number from 0 to %{max}',
    multipleNumbers: 'Put one number and one name on each line',
    numberDuplicate: '%{name} already wears %{number}',
  },
  squad: {
    title: 'Paste a squad list',
    label: 'Number and name, one player on each line',
    placeholder: '1 Marta\n7 Ken\n10 Bruno',
    submit: 'Add all',
    lineError: 'Line %{line}: %{message}',
    added: {one: '%{count} member added', other: '%{count} members added'},
  },
  formations: {
    /** The header has room for 18 characters at 320 pt. */
    title: 'Custom formations',
    saved: 'Saved formations',
    playerCount: {one: '%{count} player', other: '%{count} players'},
    empty: {
      title: 'No saved formations',
      message:
        'Open a tactics flow, drag your players into position in Set up, then tap the save button.',
    },
    usageHint: 'Saved formations appear in New flow.',
    source: 'Starting positions',
    sourceHint: 'Your players, and who has the ball',
    noPositions: 'This flow has no positions to save.',
    save: 'Save these positions',
    saveTitle: 'Name this formation',
    duplicateName: 'You already have a formation with this name',
    savedToast: 'Saved. Choose it when you start a new flow.',
    deleteLabel: 'Delete %{name}',
    deleteTitle: 'Delete “%{name}”?',
    deleteMessage: 'Flows that started from it stay as they are.',
  },
};
