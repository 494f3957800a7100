import {z} from 'zod';
import {MAX_BACKUP_FILE_BYTES, MAX_SHARE_FILE_BYTES} from 'src/domain/limits';
import {
  FORMAT_VERSION,
  libraryFileSchema,
  type LibraryFile,
} from 'src/domain/schema/fileSchema';

export type FileErrorCause =
  | 'tooLarge'
  | 'unknownFormat'
  | 'newerVersion'
  | 'limitExceeded'
  | 'invalidContent';

interface ParseFailure {
  readonly isValid: false;
  readonly cause: FileErrorCause;
  readonly message: string;
}

export type ParseResult =
  {readonly isValid: true; readonly file: LibraryFile} | ParseFailure;

// These match a `format` property without parsing the text. A user's text cannot match them, because
// JSON escapes its quotes.
const ANY_FORMAT_PATTERN = /"format"\s*:\s*"paralela\./;
const BACKUP_FORMAT_PATTERN = /"format"\s*:\s*"paralela\.backup"/;

const newerFileSchema = z.object({
  version: z.number().int().gt(FORMAT_VERSION),
});

function classifyIssue(json: unknown, issue: z.core.$ZodIssue): FileErrorCause {
  if (issue.path.length === 0 || issue.path[0] === 'format') {
    return 'unknownFormat';
  }
  if (newerFileSchema.safeParse(json).success) {
    return 'newerVersion';
  }
  return issue.code === 'custom' && issue.params?.isLimit
    ? 'limitExceeded'
    : 'invalidContent';
}

/** Validates a flow, note or backup file of `byteCount` bytes. Drops unknown fields and never throws. */
export function parseShareFile(text: string, byteCount: number): ParseResult {
  const maxByteCount = BACKUP_FORMAT_PATTERN.test(text)
    ? MAX_BACKUP_FILE_BYTES
    : MAX_SHARE_FILE_BYTES;
  if (byteCount > maxByteCount) {
    return {
      isValid: false,
      cause: 'tooLarge',
      message: `file has ${byteCount} bytes; the maximum is ${maxByteCount}`,
    };
  }
  let json: unknown;
  try {
    // trim() also removes a byte-order mark.
    json = JSON.parse(text.trim());
  } catch (error) {
    return {
      isValid: false,
      cause: ANY_FORMAT_PATTERN.test(text) ? 'invalidContent' : 'unknownFormat',
      message: `file is not valid UTF-8 JSON: ${String(error)}`,
    };
  }
  const result = libraryFileSchema.safeParse(json);
  if (result.success) {
    return {isValid: true, file: result.data};
  }
  const [issue] = result.error.issues;
  return {
    isValid: false,
    cause: classifyIssue(json, issue),
    message: `${z.core.toDotPath(issue.path) || 'file'}: ${issue.message}`,
  };
}
