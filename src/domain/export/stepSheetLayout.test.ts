import {VIEW_RANGES} from 'src/domain/court/court';
import type {Flow} from 'src/domain/flow/types';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {
  buildAnnotation,
  buildFlow,
  buildParalela,
  buildPassSteps,
} from 'test/builders';
import {computePixelSize} from './pixelSize';
import {computeStepSheetLayout} from './stepSheetLayout';

function computeLayout(flow: Flow) {
  return computeStepSheetLayout(flow, simulateFlow(flow));
}

function listSubjects(flow: Flow) {
  return computeLayout(flow).panels.map(panel => panel.subject);
}

test('each action has a panel, followed by the final positions', () => {
  expect(listSubjects(buildParalela())).toEqual([0, 1, 2, 3, 'end']);
});

test('a flow with no actions shows its starting positions', () => {
  expect(listSubjects(buildFlow())).toEqual(['start']);
});

test('the panels stop before an impossible action', () => {
  const flow = buildFlow({}, buildPassSteps(3));
  expect(
    listSubjects({...flow, actions: [flow.actions[0], flow.actions[2]]}),
  ).toEqual([0, 'end']);
});

test('an annotation shows only in the panel of its action', () => {
  const {panels} = computeLayout({
    ...buildParalela(),
    annotations: [buildAnnotation({actionIndex: 3})],
  });
  expect(panels.map(({still}) => still.annotations.length)).toEqual([
    0, 0, 0, 1, 0,
  ]);
});

test('a through pass shows with its run, but without the pass that has ended', () => {
  const {paths} = computeLayout(buildParalela()).panels[2].still;
  expect(paths.map(path => path.actionIndex)).toEqual([1, 2]);
});

test.each(VIEW_RANGES)(
  'players are at least 16 pixels wide with 50 actions in the %s view',
  viewRange => {
    const layout = computeLayout(
      buildFlow({viewRange, defenceMode: 'none'}, buildPassSteps(50)),
    );
    const scale = computePixelSize(layout, 1).width / layout.width;
    expect(2 * layout.court.pieceRadius * scale).toBeGreaterThanOrEqual(16);
  },
);
