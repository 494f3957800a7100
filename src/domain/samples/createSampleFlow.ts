import {toStoredPoint} from 'src/domain/court/court';
import {createId} from 'src/domain/createId';
import {applyScript} from 'src/domain/editor/script';
import {createFlow} from 'src/domain/flow/factories';
import type {Annotation, Flow} from 'src/domain/flow/types';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';
import {SAMPLE_DEFINITIONS, type SampleId} from './catalog';
import type {
  DrillDefinition,
  PlayDefinition,
  SampleDefinition,
  SampleTexts,
} from './types';

/** The teal of the annotation palette, which no piece uses. */
const COACHING_POINT_COLOR = '#5EEAD4';

function setUpDrill(
  {kind, viewRange, ballTimingMode = 'sequential', pieces}: DrillDefinition,
  title: string,
): Flow {
  return createFlow({title, kind, viewRange, ballTimingMode, pieces});
}

function setUpPlay(
  {formation, approach, setPlay, setPieceShape}: PlayDefinition,
  title: string,
): Flow {
  const flow = createTacticsFlow({
    title,
    formation,
    defenceMode: 'auto',
    setPlay,
    setPieceShape,
  });
  return {...flow, defenceSettings: {...flow.defenceSettings, approach}};
}

function createCoachingPoint(
  {coachingPoint}: SampleDefinition,
  text: string,
): Annotation {
  const [x, y] = coachingPoint.center;
  return {
    id: createId(),
    actionIndex: coachingPoint.actionIndex,
    tool: 'text',
    points: [toStoredPoint({x, y})],
    text,
    color: COACHING_POINT_COLOR,
    size: 1,
  };
}

/** Each call returns a flow with a new id and the current time. */
export function createSampleFlow(
  id: SampleId,
  {title, coachingPoint}: SampleTexts,
): Flow {
  const definition = SAMPLE_DEFINITIONS[id];
  const flow =
    definition.kind === 'practice'
      ? setUpDrill(definition, title)
      : setUpPlay(definition, title);
  return {
    ...applyScript(flow, definition.steps),
    annotations: [createCoachingPoint(definition, coachingPoint)],
  };
}
