import {VIEW_RANGES} from 'src/domain/court/court';
import {toCourtPosition} from 'src/domain/court/layout';
import {moveAlong, passTo, winBall} from 'src/domain/editor/script';
import {createPiece} from 'src/domain/flow/factories';
import type {Flow} from 'src/domain/flow/types';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {
  buildAnnotation,
  buildBall,
  buildDrill,
  buildFlow,
  buildParalela,
  buildPlayer,
} from 'test/builders';
import {buildRandomFlow} from 'test/random';
import {HEADER_HEIGHT} from './frameLayout';
import {planFrame, planVideo, type VideoPlan} from './videoPlan';

const GLYPH_SIZE = {width: 40, height: 40};

function buildPlan(flow: Flow) {
  return planVideo(flow, simulateFlow(flow), () => GLYPH_SIZE);
}

function listFrames(plan: VideoPlan) {
  return plan.segments.flatMap(segment =>
    Array.from(
      {length: segment.endFrameIndex - segment.startFrameIndex},
      (_, offset) => planFrame(plan, segment, segment.startFrameIndex + offset),
    ),
  );
}

/** Returns the pieces of each frame, with their appearance, drawn width and position in metres. */
function listPiecesByFrame(flow: Flow) {
  const plan = buildPlan(flow);
  return listFrames(plan).map(frame =>
    frame.slice(1, -1).map(({imageIndex, x, y, width, height}) => ({
      ...plan.spriteImages[imageIndex].appearance,
      ...toCourtPosition(plan.layout.court, {
        x: x + width / 2,
        y: y + height / 2 - HEADER_HEIGHT,
      }),
      width,
    })),
  );
}

/** A 10 m run, which lasts 2 s. */
function buildRun(fields: Partial<Flow> = {}) {
  return buildDrill(
    [buildPlayer('red-1', 5, 10)],
    [moveAlong('red-1', [[15, 10]])],
    fields,
  );
}

test.each(VIEW_RANGES)(
  'the %s view has a size that encoders accept',
  viewRange => {
    const {width, height} = buildPlan(buildFlow({viewRange})).layout;
    expect([width % 16, height % 16]).toEqual([0, 0]);
    expect(width).toBeLessThanOrEqual(1280);
    expect(height).toBeLessThanOrEqual(1088);
  },
);

test('a video lasts 1.5 s longer than its play', () => {
  expect(buildPlan(buildRun()).frameCount).toBe(3.5 * 30);
});

test('an annotated action adds a hold of 1.5 s', () => {
  expect(
    buildPlan(buildRun({annotations: [buildAnnotation()]})).frameCount,
  ).toBe(5 * 30);
});

test('the segments cover every frame once', () => {
  const plan = buildPlan(buildRandomFlow(1, 20));
  expect(listFrames(plan)).toHaveLength(plan.frameCount);
});

test('every frame starts with a background of the full size', () => {
  for (const [background] of listFrames(buildPlan(buildParalela()))) {
    expect(background).toMatchObject({x: 0, y: 0, width: 720, height: 912});
  }
});

test('only an annotated action has a foreground that covers the court', () => {
  const {segments} = buildPlan({
    ...buildParalela(),
    annotations: [buildAnnotation({actionIndex: 2})],
  });
  expect(segments.map(({foreground}) => foreground.height)).toEqual([
    114, 114, 912, 114,
  ]);
});

test('a runner is halfway at the middle of the run', () => {
  const [runner] = listPiecesByFrame(buildRun())[1.5 * 30];
  expect([runner.x, runner.y]).toEqual([
    expect.closeTo(10, 1),
    expect.closeTo(10, 1),
  ]);
});

test('pieces with the same appearance share an image', () => {
  const cones = [4, 8, 12].map(x => createPiece('cone', {x, y: 10}));
  expect(buildPlan(buildDrill(cones)).spriteImages).toHaveLength(1);
});

test('a piece outside the view is not placed', () => {
  const drill = buildDrill([
    buildPlayer('red-1', 5, 10),
    buildPlayer('red-2', 5, 35),
  ]);
  expect(listPiecesByFrame(drill)[0]).toMatchObject([{number: 1}]);
});

test('a player who wins the ball changes colour', () => {
  const drill = buildDrill(
    [
      buildPlayer('red-1', 10, 10),
      buildBall('ball', 10, 10),
      buildPlayer('blue-2', 11.5, 10),
    ],
    [winBall('blue-2')],
  );
  const teams = listPiecesByFrame(drill).map(pieces =>
    pieces.filter(({number}) => number === 2).map(({team}) => team),
  );
  expect([teams[0], teams[teams.length - 1]]).toEqual([['blue'], ['red']]);
});

test('a lofted ball grows in flight', () => {
  const flow = buildFlow({}, [passTo('red-3', {passStyle: 'lofted'})]);
  const ballWidths = listPiecesByFrame(flow)
    .flat()
    .filter(({type}) => type === 'ball')
    .map(({width}) => width);
  expect(Math.max(...ballWidths) / GLYPH_SIZE.width).toBeCloseTo(1.8, 1);
});
