export const newFlow = {
  title: 'New flow',
  kindHints: {tactics: 'Defence moves for you', practice: 'Up to 20 players'},
  formation: 'Formation',
  setPlay: 'Set play',
  side: 'Side',
  sides: {left: 'Left', right: 'Right'},
  defence: 'Defence',
  area: 'Area for a blank drill',
  samples: {
    tactics: {
      title: 'Start from the playbook',
      subtitle: 'Classic futsal moves, ready to adapt',
    },
    practice: {
      title: 'Start from a sample drill',
      subtitle: 'Rondos, passing and finishing',
    },
  },
  open: 'Open the board',
  formationsFailed: "Couldn't load your saved formations.",
  defaultTitles: {formation: '%{formation} play', practice: 'New drill'},
};
