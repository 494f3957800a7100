export const samples = {
  title: 'Samples',
  tabs: {practice: 'Drills', tactics: 'Playbook'},
  position: {
    practice: 'Drill %{number} of %{total}',
    tactics: 'Play %{number} of %{total}',
  },
  next: {practice: 'Next drill', tactics: 'Next play'},
  use: {practice: 'Use this drill', tactics: 'Use this play'},
  playerCount: {one: '%{count} player', other: '%{count} players'},
  ballCount: {one: '%{count} ball', other: '%{count} balls'},
  /** The defence that a play is set against. */
  approaches: {
    full: 'Full press',
    front: 'High press',
    half: 'Mid block',
    own: 'Low block',
  },
  coachingPoint: 'Coaching point: %{text}',
  /** A title holds at most 60 characters. A coaching point is drawn on the court, so keep it near 40; 80 is the limit. */
  items: {
    square: {
      title: 'Passing square',
      aim: 'Warm up the pass and the first touch. Pass to the next corner and follow the ball.',
      coachingPoint: 'Open your body before the ball arrives',
    },
    keepAway: {
      title: '4v2 keep-away',
      aim: 'Keep the ball in two touches and look for the split. The pair that loses it goes in.',
      coachingPoint: 'Defenders apart? Play between them',
    },
    threeColorRondo: {
      title: 'Three-colour rondo',
      aim: 'React to the turnover. Two colours keep the ball, and the one that loses it defends.',
      coachingPoint: 'Your colour lost it? Press at once',
    },
    twoBallSquare: {
      title: 'Two-ball square',
      aim: 'Build scanning and rhythm. Two balls go round together, and neither may catch the other.',
      coachingPoint: 'Pass, then look for the other ball',
    },
    wallPass: {
      title: 'Wall pass and finish',
      aim: 'Beat the cone with a one-two and shoot first time, from both sides.',
      coachingPoint: 'Change pace as soon as you pass',
    },
    ladder: {
      title: 'Ladder and receive',
      aim: 'Quick feet, then a clean touch. Take the pass through the gate and finish.',
      coachingPoint: 'Head up as you leave the ladder',
    },
    counterAttack: {
      title: '3v2 counter-attack',
      aim: 'Attack in three lanes at full speed and find the spare player at the far post.',
      coachingPoint: 'Commit a defender before you pass',
    },
    fourGoalGame: {
      title: 'Four-goal game',
      aim: 'Play 3v3 with a free player. Draw the defence to one goal and score in the other.',
      coachingPoint: 'One side closed? Switch it fast',
    },
    oneTwo: {
      title: 'One-two',
      aim: 'Beat a tight marker on the wing. Pass inside, sprint past and take the return.',
      coachingPoint: 'Go as your marker turns to the ball',
    },
    paralela: {
      title: 'Paralela',
      aim: 'Fake inside, then run behind the wing defender for a pass along the touchline.',
      coachingPoint: 'Lift it down the line, ahead of the runner',
    },
    diagonal: {
      title: 'Diagonal',
      aim: 'When the line is closed, cut behind your marker into the space on the far side.',
      coachingPoint: "Cut across your marker's blind side",
    },
    pivotLayOff: {
      title: 'Pivot lay-off to the far post',
      aim: 'Find the pivot, run on to the lay-off and drive the ball to the far post.',
      coachingPoint: 'Reach the far post with the ball',
    },
    eight: {
      title: 'The 3-1 “eight”',
      aim: 'Three players rotate in a figure of eight until the lane to the pivot opens.',
      coachingPoint: 'Pass, cut and change wings',
    },
    kickInBlock: {
      title: 'Kick-in with a block',
      aim: "Block the shooter's marker to free a first-time shot from the middle.",
      coachingPoint: 'Wait for the block, then play the ball',
    },
    cornerVolley: {
      title: 'Corner volley',
      aim: 'Block the last defender and lift the ball over the rest for a far-side volley.',
      coachingPoint: 'Let it drop, keep the volley down',
    },
    goalClearance: {
      title: 'Goal clearance against a press',
      aim: 'Draw a full-court press towards your own goal, then throw over it to the pivot.',
      coachingPoint: 'Come short to open the space behind',
    },
  },
};
