import {buildAnnotation, buildFlow} from 'test/builders';
import {fireCourtDrag, fireCourtTap, renderBoard} from 'test/jest/boardDriver';
import {pressControl} from 'test/jest/renderScene';

test('a symbol can be placed inside a shape', async () => {
  const shape = buildAnnotation({
    tool: 'shape',
    text: null,
    points: [
      {x: 0.1, y: 0.05},
      {x: 0.4, y: 0.2},
    ],
  });
  const {getFlow} = await renderBoard(buildFlow({annotations: [shape]}));
  await pressControl('Annotate', 'tab');
  await pressControl('Symbol');
  await fireCourtTap([5, 5]);
  expect(getFlow().annotations).toMatchObject([
    {tool: 'shape'},
    {tool: 'symbol', text: 'star'},
  ]);
});

test('a shape around the corner reaches outside the court', async () => {
  const {getFlow} = await renderBoard(buildFlow());
  await pressControl('Annotate', 'tab');
  await pressControl('Shape');
  await fireCourtDrag([
    [19, 1],
    [21, -1],
  ]);
  expect(getFlow().annotations[0].points[1]).toEqual({x: 1.05, y: -0.025});
});
