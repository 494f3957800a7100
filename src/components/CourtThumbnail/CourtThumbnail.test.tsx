import {render, screen} from '@testing-library/react-native';
import {CourtDiagram} from 'src/components/Court/CourtDiagram';
import {
  buildDrill,
  buildFlow,
  buildParalela,
  buildPassSteps,
  buildPlayer,
} from 'test/builders';
import {CourtThumbnail} from '.';

/** The sprites are a new array after each render of the thumbnail. */
function getSprites() {
  return screen.UNSAFE_getByType(CourtDiagram).props.sprites;
}

test('only the first four paths are drawn', () => {
  render(<CourtThumbnail flow={buildFlow({}, buildPassSteps(6))} size={88} />);
  expect(
    screen.getAllByTestId(/^path-/, {includeHiddenElements: true}),
  ).toHaveLength(4);
});

test('an equal copy of the flow is not drawn again', () => {
  const flow = buildParalela();
  render(<CourtThumbnail flow={flow} size={88} />);
  const sprites = getSprites();
  screen.rerender(
    <CourtThumbnail flow={JSON.parse(JSON.stringify(flow))} size={88} />,
  );
  expect(getSprites()).toBe(sprites);
});

test('a flow with other pieces is drawn again', () => {
  const flow = buildDrill([buildPlayer('red-1', 5, 5)]);
  render(<CourtThumbnail flow={flow} size={88} />);
  screen.rerender(<CourtThumbnail flow={{...flow, pieces: []}} size={88} />);
  expect(getSprites()).toEqual([]);
});
