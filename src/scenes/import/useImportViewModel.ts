import {useCallback} from 'react';
import type {LibraryFile} from 'src/domain/schema/fileSchema';
import {
  parseShareFile,
  type FileErrorCause,
} from 'src/domain/share-file/parseShareFile';
import {useFilePicker} from 'src/features/import/useFilePicker';
import {useAsyncLoad} from 'src/features/storage/useAsyncLoad';
import type {IncomingFile} from 'src/services/IncomingFiles';

type OpenResult =
  | {readonly isValid: true; readonly file: LibraryFile}
  | {readonly isValid: false; readonly cause: FileErrorCause | 'unreadable'};

interface ImportViewModel {
  /** Undefined until the file has been parsed. */
  readonly result: OpenResult | undefined;
  pickFile(): void;
}

function openFile(file: IncomingFile): OpenResult {
  return file.status === 'read'
    ? parseShareFile(file.text, file.byteCount)
    : {isValid: false, cause: file.status};
}

export function useImportViewModel(file: IncomingFile): ImportViewModel {
  // Parsing runs after the first render, so that a large backup shows the loading state.
  const {value: result} = useAsyncLoad(
    useCallback(async () => openFile(file), [file]),
  );
  return {result, pickFile: useFilePicker()};
}
