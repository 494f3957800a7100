import {sub, type Duration} from 'date-fns';
import {assignMember} from 'src/domain/editor/editPieces';
import {getActingPlayers} from 'src/domain/flow/pieces';
import type {Flow} from 'src/domain/flow/types';
import type {SampleId} from 'src/domain/samples/catalog';
import {createSample} from 'src/features/samples/createSample';
import {createLocalization} from 'src/i18n';
import {SAMPLE_FOLDERS} from './folders';
import {SAMPLE_TEAM} from './team';

export function getSampleFlowId(sampleId: SampleId): string {
  return `sample-flow-${sampleId}`;
}

function assignMembersByNumber(flow: Flow): Flow {
  return getActingPlayers(flow).reduce((current, piece) => {
    const member = SAMPLE_TEAM.members.find(
      ({number}) => number === piece.number,
    );
    return member ? assignMember(current, piece.id, member) : current;
  }, flow);
}

/** Eight own flows, which leave two free slots, and one received flow. */
export function buildSampleFlows(nowMs: number): Flow[] {
  const {translate} = createLocalization('en');
  const {attack, setPlays, drills} = SAMPLE_FOLDERS;

  function buildFlow(
    sampleId: SampleId,
    age: Duration,
    fields: Partial<Flow>,
  ): Flow {
    const {flow} = createSample(translate, sampleId);
    const timestamp = sub(nowMs, age).getTime();
    return {
      ...flow,
      id: getSampleFlowId(sampleId),
      createdAt: timestamp,
      updatedAt: timestamp,
      ...fields,
    };
  }

  const teamPlays = [
    buildFlow(
      'paralela',
      {days: 2},
      {folderId: attack.id, tags: ['3-1', 'wing play'], pinned: true},
    ),
    buildFlow(
      'pivotLayOff',
      {minutes: 12},
      {folderId: attack.id, tags: ['3-1', 'finishing']},
    ),
    buildFlow(
      'cornerVolley',
      {hours: 3},
      {folderId: setPlays.id, tags: ['match day']},
    ),
    buildFlow(
      'kickInBlock',
      {days: 9},
      {folderId: setPlays.id, tags: ['match day']},
    ),
  ];
  return [
    ...teamPlays.map(assignMembersByNumber),
    buildFlow('goalClearance', {months: 2}, {}),
    buildFlow(
      'keepAway',
      {days: 1},
      {folderId: drills.id, tags: ['warm-up', 'possession']},
    ),
    buildFlow(
      'wallPass',
      {days: 5},
      {folderId: drills.id, tags: ['finishing']},
    ),
    buildFlow('square', {weeks: 3}, {folderId: drills.id, tags: ['warm-up']}),
    buildFlow(
      'threeColorRondo',
      {days: 3},
      {tags: ['possession'], received: true},
    ),
  ];
}
