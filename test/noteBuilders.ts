import {passTo, shootAt} from 'src/domain/editor/script';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import {
  buildEntry,
  buildFlow,
  buildNote,
  buildParalela,
  buildPassSteps,
} from './builders';

/** The flows of buildPracticeNote. */
export function buildPracticeFlows(): Flow[] {
  return [
    buildFlow({id: 'rondo', title: 'Rondo'}, buildPassSteps(2)),
    buildParalela({id: 'paralela', title: 'Paralela'}),
    buildFlow({id: 'finishing', title: 'Finishing'}, [
      passTo('red-3'),
      shootAt([9, 0]),
    ]),
  ];
}

/** Rondo for 10 minutes, Paralela for 15 and Finishing for 5. */
export function buildPracticeNote(fields: Partial<Note> = {}): Note {
  return buildNote({
    title: 'Thursday practice',
    description:
      'Keep the ball under pressure, then attack the space behind the wing defender.',
    entries: [
      buildEntry({
        flowId: 'rondo',
        minutes: 10,
        description: 'Two touches at most',
      }),
      buildEntry({
        flowId: 'paralela',
        minutes: 15,
        description: 'Fake inside, then go',
      }),
      buildEntry({
        flowId: 'finishing',
        minutes: 5,
        description: 'Five from each side',
      }),
    ],
    ...fields,
  });
}
