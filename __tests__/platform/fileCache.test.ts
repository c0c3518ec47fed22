import fs from 'node:fs';

import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';

import { fileCache } from '../../src/platform/native/fileCache';
import { deleteOrphanedPhotos } from '../../src/platform/native/temporaryFiles';

// The library's functions on a real directory. As on iOS, a move onto an existing file fails.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { existsSync, promises } = require('node:fs');
  const prefix = `${require('node:os').tmpdir()}/todoku-${process.pid}`;
  const toPath = uri => uri.replace('file://', '');
  return {
    CachesDirectoryPath: `${prefix}-caches`,
    DocumentDirectoryPath: `${prefix}-documents`,
    TemporaryDirectoryPath: `${prefix}-temporary`,
    downloadFile: jest.fn(),
    exists: async uri => existsSync(toPath(uri)),
    mkdir: path => promises.mkdir(path, { recursive: true }),
    moveFile: (from, to) =>
      promises.link(from, to).then(() => promises.rm(from)),
    readdir: promises.readdir,
    readDir: async path =>
      (await promises.readdir(path, { withFileTypes: true })).map(entry => ({
        name: entry.name,
        path: `${path}/${entry.name}`,
        isFile: () => entry.isFile(),
      })),
    unlink: uri => promises.rm(toPath(uri), { recursive: true }),
  };
});

const DIRECTORIES = [
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
];
const REQUEST = {
  key: 'page.jpg',
  url: 'https://api.todoku.test/page',
  headers: {},
};

function mockDownload(
  content,
  settle = async _options => ({ statusCode: 200 }),
) {
  jest.mocked(downloadFile).mockImplementation(options => {
    fs.writeFileSync(options.toFile, content);
    return { jobId: 1, promise: settle(options) };
  });
}

async function readCachedFile(key) {
  const uri = await fileCache.getUri(key);
  return fs.readFileSync(uri.replace('file://', ''), 'utf8');
}

beforeEach(() => DIRECTORIES.forEach(path => fs.mkdirSync(path)));
afterEach(() =>
  DIRECTORIES.forEach(path => fs.rmSync(path, { recursive: true })),
);

test('a second download replaces the file under the same key', async () => {
  mockDownload('first');
  await fileCache.download(REQUEST);
  mockDownload('second');

  await fileCache.download(REQUEST);

  expect(await readCachedFile('page.jpg')).toBe('second');
});

test('an error status stores nothing', async () => {
  mockDownload('{"code":"not_found"}', async () => ({ statusCode: 404 }));

  await expect(fileCache.download(REQUEST)).rejects.toMatchObject({
    statusCode: 404,
  });

  expect(await fileCache.listKeys()).toEqual([]);
});

test('a download that iOS pauses as resumable rejects and leaves no partial file', async () => {
  mockDownload('partial', options => new Promise(() => options.resumable()));

  await expect(fileCache.download(REQUEST)).rejects.toThrow('interrupted');

  expect(await fileCache.getUri('page.jpg')).toBeNull();
  expect(fs.readdirSync(TemporaryDirectoryPath)).toEqual([]);
});

test('removing an unknown key succeeds', async () => {
  await expect(fileCache.remove('unknown.jpg')).resolves.toBeUndefined();
});

test('clearing removes every page', async () => {
  mockDownload('page');
  await fileCache.download(REQUEST);

  await fileCache.clear();

  expect(await fileCache.listKeys()).toEqual([]);
});

test('orphaned photos are deleted and other temporary files are kept', async () => {
  for (const name of ['VisionCamera_1.jpg', 'picked.HEIC', 'other.log']) {
    fs.writeFileSync(`${TemporaryDirectoryPath}/${name}`, '');
  }
  fs.mkdirSync(`${CachesDirectoryPath}/ImageManipulator`);

  await deleteOrphanedPhotos();

  expect(fs.readdirSync(TemporaryDirectoryPath)).toEqual(['other.log']);
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});
