import {FORMAT_VERSION, type LibraryFile} from 'src/domain/schema/fileSchema';

/** Hermes provides TextEncoder, but React Native's type declarations omit it. */
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns the JSON text of a file, or null if its UTF-8 size exceeds `maxByteCount`. */
export function serializeFile(
  format: LibraryFile['format'],
  content: object,
  maxByteCount: number,
): string | null {
  const text = JSON.stringify({format, version: FORMAT_VERSION, ...content});
  return countUtf8Bytes(text) > maxByteCount ? null : text;
}
