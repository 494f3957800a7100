export const tutorial = {
  title: 'Your first play',
  flowTitle: 'My first play',
  skip: 'Skip',
  finish: 'Finish',
  progress: 'Step %{number} of %{total}',
  steps: {
    pass: {
      title: 'Tap a teammate to pass',
      message:
        'Number 4 has the ball. Tap number 7 and watch the defence shift.',
      correction: 'First, tap a red player to pass',
    },
    run: {
      title: 'Trace a run',
      message: 'Put a finger on number 4 and draw where the run goes.',
      correction: 'Now drag from a red player without the ball',
    },
    shot: {
      title: 'Tap the goal to shoot',
      message: 'The ball goes to the part of the goal that you tap.',
      correction: 'Now tap the goal',
    },
    play: {
      title: 'Play it back',
      message: 'Press play. Paralela times it and moves the defence for you.',
      correction: 'Now press the red play button',
    },
    done: {title: 'Three gestures, one play'},
  },
};
