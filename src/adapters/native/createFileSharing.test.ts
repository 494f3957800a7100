import {existsSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {createFileSharing} from './createFileSharing';

let cacheDirectory;
let openShareSheet;
let fileSharing;

beforeEach(() => {
  cacheDirectory = mkdtempSync(join(tmpdir(), 'paralela-cache-'));
  openShareSheet = jest.fn();
  fileSharing = createFileSharing(
    {
      CachesDirectoryPath: cacheDirectory,
      exists: async path => existsSync(path),
      mkdir: path => mkdir(path, {recursive: true}),
      unlink: path => rm(path, {recursive: true}),
      writeFile,
    },
    openShareSheet,
  );
});

afterEach(() => rmSync(cacheDirectory, {recursive: true}));

describe('createCachePath', () => {
  test('keeps the file name', async () => {
    const path = await fileSharing.createCachePath('Córner 2.ffl');
    expect(basename(path)).toBe('Córner 2.ffl');
  });

  test('returns a new path for a repeated file name', async () => {
    const firstPath = await fileSharing.createCachePath('play.ffl');
    expect(await fileSharing.createCachePath('play.ffl')).not.toBe(firstPath);
  });
});

describe('shareFiles', () => {
  test('shares one file as a percent-encoded URL', async () => {
    await fileSharing.shareFiles(['/cache/Córner #2.mp4'], 'video/mp4');
    expect(openShareSheet).toHaveBeenCalledWith({
      url: 'file:///cache/C%C3%B3rner%20%232.mp4',
      type: 'video/mp4',
      failOnCancel: false,
    });
  });

  test('shares several files in one sheet', async () => {
    await fileSharing.shareFiles(['/cache/1.png', '/cache/2.png'], 'image/png');
    expect(openShareSheet).toHaveBeenCalledWith({
      urls: ['file:///cache/1.png', 'file:///cache/2.png'],
      type: 'image/png',
      failOnCancel: false,
    });
  });
});

describe('clearCache', () => {
  test('deletes earlier exports', async () => {
    const path = await fileSharing.createCachePath('play.ffl');
    await fileSharing.writeFile(path, '{}', 'utf8');
    await fileSharing.clearCache();
    expect(existsSync(path)).toBe(false);
  });

  test('keeps cached files that are not exports', async () => {
    const otherPath = join(cacheDirectory, 'other.db');
    writeFileSync(otherPath, '');
    await fileSharing.createCachePath('play.ffl');
    await fileSharing.clearCache();
    expect(existsSync(otherPath)).toBe(true);
  });

  test('resolves when nothing has been exported', async () => {
    await expect(fileSharing.clearCache()).resolves.toBeUndefined();
  });
});
