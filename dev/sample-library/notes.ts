import {subDays, subHours} from 'date-fns';
import {createId} from 'src/domain/createId';
import type {Note, NoteEntry} from 'src/domain/library/types';
import type {SampleId} from 'src/domain/samples/catalog';
import {getSampleFlowId} from './flows';
import {SAMPLE_FOLDERS} from './folders';

function buildFlowEntry(
  sampleId: SampleId,
  minutes: number,
  description: string,
): NoteEntry {
  return {
    id: createId(),
    flowId: getSampleFlowId(sampleId),
    title: '',
    minutes,
    description,
  };
}

export function buildSampleNotes(nowMs: number): Note[] {
  return [
    {
      id: 'sample-note-practice',
      title: 'Thursday practice',
      description:
        'Keep the ball under pressure, then attack the space behind the wing defender.',
      folderId: SAMPLE_FOLDERS.practices.id,
      tags: ['first team'],
      pinned: true,
      received: false,
      updatedAt: subHours(nowMs, 1).getTime(),
      entries: [
        buildFlowEntry('square', 8, 'Change direction halfway'),
        buildFlowEntry('threeColorRondo', 15, 'Two touches at most'),
        {
          id: createId(),
          flowId: null,
          title: 'Water break',
          minutes: 2,
          description: '',
        },
        buildFlowEntry('wallPass', 15, 'Both feet'),
        buildFlowEntry('paralela', 20, 'Unopposed first, then live'),
      ],
    },
    {
      id: 'sample-note-set-plays',
      title: 'Set plays for Saturday',
      description: 'They press our clearances and watch the ball at restarts.',
      folderId: null,
      tags: ['match day'],
      pinned: false,
      received: false,
      updatedAt: subDays(nowMs, 2).getTime(),
      entries: [
        buildFlowEntry('kickInBlock', 5, 'The kicker raises one arm'),
        buildFlowEntry('cornerVolley', 5, 'Five from each side'),
        buildFlowEntry('goalClearance', 10, 'Release within four seconds'),
      ],
    },
  ];
}
