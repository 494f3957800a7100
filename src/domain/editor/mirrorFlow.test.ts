import {toPosition} from 'src/domain/court/court';
import {getLastPoint} from 'src/domain/geometry/path';
import {buildParalela} from 'test/builders';
import {buildRandomlyEditedFlow} from 'test/randomEdits';
import {mirrorFlow} from './mirrorFlow';

test('mirroring moves paths to the other wing', () => {
  expect(
    toPosition(getLastPoint(mirrorFlow(buildParalela()).actions[1].path)),
  ).toEqual({x: 3, y: 7});
});

test('mirroring twice restores the flow', () => {
  const flow = buildRandomlyEditedFlow(4, 60);
  expect(mirrorFlow(mirrorFlow(flow))).toEqual(flow);
});
