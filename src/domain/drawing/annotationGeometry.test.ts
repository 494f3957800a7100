import {toStoredPoint} from 'src/domain/court/court';
import {computeCourtLayout} from 'src/domain/court/layout';
import {buildAnnotation} from 'test/builders';
import {computeAnnotationGeometry} from './annotationGeometry';

test('text near the edge of a landscape half view stays inside the view', () => {
  const layout = computeCourtLayout({
    width: 440,
    height: 370,
    viewRange: 'half',
    isRotated: true,
  });
  const annotation = buildAnnotation({
    points: [toStoredPoint({x: 10, y: 23})],
    text: 'Lift it down the line',
  });
  expect(computeAnnotationGeometry(annotation, layout).bounds.left).toBeCloseTo(
    0,
  );
});
