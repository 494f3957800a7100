import {computeCourtLayout, toViewPoint} from 'src/domain/court/layout';
import {buildAnnotation, buildFlow} from 'test/builders';
import {
  addAnnotation,
  findAnnotationAt,
  moveAnnotation,
  scaleAnnotation,
} from './editAnnotations';

const LAYOUT = computeCourtLayout({width: 366, height: 540, viewRange: 'half'});
const SHAPE = buildAnnotation({
  id: 'shape',
  tool: 'shape',
  text: null,
  points: [
    {x: 0.2, y: 0.1},
    {x: 0.6, y: 0.3},
  ],
});
const FLOW = buildFlow({annotations: [SHAPE]});

test('a moved annotation stops 2 m outside the touchline with its shape unchanged', () => {
  expect(
    moveAnnotation(FLOW, 'shape', {x: -10, y: 4}).annotations[0].points,
  ).toEqual([
    {x: -0.1, y: 0.2},
    {x: 0.3, y: 0.4},
  ]);
});

test('a shape scales about its centre', () => {
  expect(scaleAnnotation(FLOW, 'shape', 0.5).annotations[0].points).toEqual([
    {x: 0.3, y: 0.15},
    {x: 0.5, y: 0.25},
  ]);
});

test('text scales up to the largest size', () => {
  const flow = buildFlow({annotations: [buildAnnotation({id: 'text'})]});
  expect(scaleAnnotation(flow, 'text', 9).annotations[0].size).toBe(4);
});

test('text inside a later shape can still be picked', () => {
  const text = buildAnnotation({points: [{x: 0.4, y: 0.2}]});
  expect(
    findAnnotationAt([text, SHAPE], LAYOUT, toViewPoint(LAYOUT, {x: 8, y: 8})),
  ).toBe(text);
});

test('a 201st annotation is rejected', () => {
  const flow = buildFlow({
    annotations: Array.from({length: 200}, () => buildAnnotation()),
  });
  expect(addAnnotation(flow, SHAPE, [{x: 1, y: 1}])).toEqual({
    reason: 'annotationLimit',
  });
});
