import {MAX_BACKUP_FILE_BYTES} from 'src/domain/limits';
import {createIncomingFiles} from './createIncomingFiles';

function setUpIncomingFiles({content = {byteCount: 2, text: '{}'}} = {}) {
  const subscription = {remove: jest.fn()};
  const nativeFiles = {
    takePendingFiles: jest.fn().mockResolvedValue([content]),
    pickFile: jest.fn().mockResolvedValue([content]),
    onFileQueued: jest.fn(() => subscription),
  };
  const incomingFiles = createIncomingFiles(nativeFiles);
  return {nativeFiles, subscription, incomingFiles};
}

describe('takePendingFiles', () => {
  test.each([
    ['an empty file', {byteCount: 0, text: ''}, 'read'],
    [
      'a file at the limit',
      {byteCount: MAX_BACKUP_FILE_BYTES, text: '{}'},
      'read',
    ],
    [
      'a file over the limit',
      {byteCount: MAX_BACKUP_FILE_BYTES + 1},
      'tooLarge',
    ],
    ['a failed read', {byteCount: 0}, 'unreadable'],
  ])('classifies %s', async (_description, content, expectedStatus) => {
    const {incomingFiles} = setUpIncomingFiles({content});
    expect(await incomingFiles.takePendingFiles()).toMatchObject([
      {status: expectedStatus},
    ]);
  });

  test('limits the native read to MAX_BACKUP_FILE_BYTES', async () => {
    const {nativeFiles, incomingFiles} = setUpIncomingFiles();
    await incomingFiles.takePendingFiles();
    expect(nativeFiles.takePendingFiles).toHaveBeenCalledWith(
      MAX_BACKUP_FILE_BYTES,
    );
  });
});

describe('pickFile', () => {
  test('returns the content of the picked file', async () => {
    const {incomingFiles} = setUpIncomingFiles();
    expect(await incomingFiles.pickFile()).toEqual({
      status: 'read',
      text: '{}',
      byteCount: 2,
    });
  });

  test('limits the native read to MAX_BACKUP_FILE_BYTES', async () => {
    const {nativeFiles, incomingFiles} = setUpIncomingFiles();
    await incomingFiles.pickFile();
    expect(nativeFiles.pickFile).toHaveBeenCalledWith(MAX_BACKUP_FILE_BYTES);
  });

  test('returns null when the picker is cancelled', async () => {
    const {nativeFiles, incomingFiles} = setUpIncomingFiles();
    nativeFiles.pickFile.mockResolvedValue([]);
    expect(await incomingFiles.pickFile()).toBeNull();
  });
});

describe('subscribe', () => {
  test('registers the listener for queued files', () => {
    const {nativeFiles, incomingFiles} = setUpIncomingFiles();
    const listener = jest.fn();
    incomingFiles.subscribe(listener);
    expect(nativeFiles.onFileQueued).toHaveBeenCalledWith(listener);
  });

  test('returns a function that removes the native subscription', () => {
    const {subscription, incomingFiles} = setUpIncomingFiles();
    const unsubscribe = incomingFiles.subscribe(jest.fn());
    unsubscribe();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
