import {z} from 'zod';
import {MAX_ENTRY_COUNT, MAX_SHARE_FILE_BYTES} from 'src/domain/limits';
import {checkUniqueIds} from 'src/domain/schema/checkFlowIntegrity';
import {defineList} from 'src/domain/schema/fields';
import {sharedFlowSchema} from 'src/domain/schema/flowSchema';
import {sharedNoteSchema} from 'src/domain/schema/noteSchema';

const versionSchema = z.number().int().min(1);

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
    flows: defineList(sharedFlowSchema, MAX_ENTRY_COUNT),
  })
  .superRefine(({note, flows}, context) => {
    const flowIds = flows.map(flow => flow.id);
    checkUniqueIds(context, ['flows'], flowIds);
    note.entries.forEach(({flowId}, index) => {
      if (flowId !== null && !flowIds.includes(flowId)) {
        context.addIssue({
          code: 'custom',
          path: ['note', 'entries', index, 'flowId'],
          message: `"${flowId}" does not match any flow id`,
        });
      }
    });
  });

const shareFileSchema = z.discriminatedUnion('format', [
  flowFileSchema,
  noteFileSchema,
]);

export type ShareFile = z.infer<typeof shareFileSchema>;

export type FileErrorCause =
  'tooLarge' | 'unknownFormat' | 'limitExceeded' | 'invalidContent';

export type ParseResult =
  | {readonly isValid: true; readonly file: ShareFile}
  | {
      readonly isValid: false;
      readonly cause: FileErrorCause;
      readonly message: string;
    };

function classifyIssue(issue: z.core.$ZodIssue): FileErrorCause {
  if (issue.path.length === 0 || issue.path[0] === 'format') {
    return 'unknownFormat';
  }
  return issue.code === 'custom' && issue.params?.isLimit
    ? 'limitExceeded'
    : 'invalidContent';
}

/** Validates a `.ffl` or `.ffn` file of `byteCount` bytes. Unknown fields are dropped. */
export function parseShareFile(text: string, byteCount: number): ParseResult {
  if (byteCount > MAX_SHARE_FILE_BYTES) {
    return {
      isValid: false,
      cause: 'tooLarge',
      message: `file has ${byteCount} bytes; the maximum is ${MAX_SHARE_FILE_BYTES}`,
    };
  }
  let json: unknown;
  try {
    // trim() also removes a byte-order mark.
    json = JSON.parse(text.trim());
  } catch (error) {
    return {
      isValid: false,
      cause: 'unknownFormat',
      message: `file is not valid JSON: ${String(error)}`,
    };
  }
  const result = shareFileSchema.safeParse(json);
  if (result.success) {
    return {isValid: true, file: result.data};
  }
  const [issue] = result.error.issues;
  return {
    isValid: false,
    cause: classifyIssue(issue),
    message: `${z.core.toDotPath(issue.path) || 'file'}: ${issue.message}`,
  };
}
