import {z} from 'zod';
import {MAX_BACKUP_RECORD_COUNT, MAX_ENTRY_COUNT} from 'src/domain/limits';
import {defineNullable, defineRecordList, timestampSchema} from './fields';
import {flowSchema, sharedFlowSchema} from './flowSchema';
import {noteSchema, sharedNoteSchema} from './noteSchema';
import {customFormationSchema, folderSchema, teamSchema} from './recordSchemas';
import type {NoteEntry} from 'src/domain/library/types';

/** The version that the app writes. It also reads later versions, dropping their unknown fields. */
export const FORMAT_VERSION = 1;

const versionSchema = z.number().int().min(1);

function checkFlowReferences(
  context: z.RefinementCtx,
  notePath: readonly (string | number)[],
  entries: readonly Pick<NoteEntry, 'flowId'>[],
  flowIds: ReadonlySet<string>,
): void {
  const index = entries.findIndex(
    ({flowId}) => flowId !== null && !flowIds.has(flowId),
  );
  if (index >= 0) {
    context.addIssue({
      code: 'custom',
      path: [...notePath, 'entries', index, 'flowId'],
      message: `"${entries[index].flowId}" does not match any flow id`,
    });
  }
}

const flowFileSchema = z.object({
  format: z.literal('paralela.flow'),
  version: versionSchema,
  flow: sharedFlowSchema,
});

const noteFileSchema = z
  .object({
    format: z.literal('paralela.note'),
    version: versionSchema,
    note: sharedNoteSchema,
    flows: defineRecordList(sharedFlowSchema, MAX_ENTRY_COUNT),
  })
  .superRefine(({note, flows}, context) =>
    checkFlowReferences(
      context,
      ['note'],
      note.entries,
      new Set(flows.map(({id}) => id)),
    ),
  );

const backupFileSchema = z
  .object({
    format: z.literal('paralela.backup'),
    version: versionSchema,
    createdAt: timestampSchema,
    flows: defineRecordList(flowSchema, MAX_BACKUP_RECORD_COUNT),
    notes: defineRecordList(noteSchema, MAX_BACKUP_RECORD_COUNT),
    folders: defineRecordList(folderSchema, MAX_BACKUP_RECORD_COUNT),
    formations: defineRecordList(
      customFormationSchema,
      MAX_BACKUP_RECORD_COUNT,
    ),
    team: defineNullable(teamSchema),
  })
  .superRefine(({notes, flows}, context) => {
    const flowIds = new Set(flows.map(({id}) => id));
    notes.forEach((note, index) =>
      checkFlowReferences(context, ['notes', index], note.entries, flowIds),
    );
  });

export const libraryFileSchema = z.discriminatedUnion('format', [
  flowFileSchema,
  noteFileSchema,
  backupFileSchema,
]);

export type FlowFile = z.infer<typeof flowFileSchema>;
export type NoteFile = z.infer<typeof noteFileSchema>;
export type BackupFile = z.infer<typeof backupFileSchema>;
export type ShareFile = FlowFile | NoteFile;
export type LibraryFile = ShareFile | BackupFile;
