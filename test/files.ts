import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {LibraryFile} from 'src/domain/schema/fileSchema';
import {
  parseShareFile,
  type ParseResult,
} from 'src/domain/share-file/parseShareFile';
import type {IncomingFile} from 'src/services/IncomingFiles';

export function getFixturePath(name: string): string {
  return path.join(__dirname, 'fixtures', name);
}

export function readFixture(name: string): string {
  return readFileSync(getFixturePath(name), 'utf8');
}

export function buildIncomingFile(text: string): IncomingFile {
  return {status: 'read', text, byteCount: Buffer.byteLength(text)};
}

export function parseText(text: string): ParseResult {
  return parseShareFile(text, Buffer.byteLength(text));
}

/** Throws the parser's message if `text` is rejected. */
export function parseValidText(text: string): LibraryFile {
  const result = parseText(text);
  if (!result.isValid) {
    throw new Error(result.message);
  }
  return result.file;
}
