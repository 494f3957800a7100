import {computeCourtLayout, toViewPoint} from 'src/domain/court/layout';
import {computeAnnotationGeometry} from 'src/domain/drawing/annotationGeometry';
import {isPlayer} from 'src/domain/flow/pieces';
import {getDistanceToBounds} from 'src/domain/geometry/bounds';
import {SAMPLE_IDS} from 'src/domain/samples/catalog';
import {flowSchema} from 'src/domain/schema/flowSchema';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {sampleTrack} from 'src/domain/timeline/track';
import {createLocalization} from 'src/i18n';
import {LANGUAGE_CODES} from 'src/i18n/languages';
import {createSample} from './createSample';

describe.each(LANGUAGE_CODES)('in %s', languageCode => {
  const {translate} = createLocalization(languageCode);

  test.each(SAMPLE_IDS)('%s passes flowSchema unchanged', id => {
    const {flow} = createSample(translate, id);
    expect(flowSchema.parse(flow)).toEqual(flow);
  });
});

describe.each([
  ['portrait', {width: 366, height: 400, isRotated: false}],
  ['landscape', {width: 440, height: 374, isRotated: true}],
])('the coaching point in %s', (_, view) => {
  function layOutCoachingPoint(id) {
    const {flow} = createSample(createLocalization('en').translate, id);
    const layout = computeCourtLayout({...view, viewRange: flow.viewRange});
    const {bounds} = computeAnnotationGeometry(flow.annotations[0], layout);
    return {flow, layout, bounds};
  }

  test.each(SAMPLE_IDS)('of %s is inside the view', id => {
    const {left, top, right, bottom} = layOutCoachingPoint(id).bounds;
    const margins = [left, top, view.width - right, view.height - bottom];
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
  });

  test.each(SAMPLE_IDS)('of %s covers no player while playback holds', id => {
    const {flow, layout, bounds} = layOutCoachingPoint(id);
    const {timeline, tracks} = simulateFlow(flow);
    const holdMs =
      timeline.actions[flow.annotations[0].actionIndex].motionStartMs;
    const coveredPlayers = flow.pieces.filter(isPlayer).filter(player => {
      const center = toViewPoint(
        layout,
        sampleTrack(tracks[player.id], holdMs),
      );
      return getDistanceToBounds(bounds, center) < layout.pieceRadius;
    });
    expect(coveredPlayers).toEqual([]);
  });
});
