export const home = {
  newFlow: 'New flow',
  emptyFlows: {
    title: 'No flows yet',
    message: 'Draw a play with your finger.\nThe defence moves by itself.',
  },
};
