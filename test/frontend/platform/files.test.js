import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { jest } from '@jest/globals';
import {
  createNativeDocumentPicker,
  createNativeIncomingFiles,
} from '../../../frontend/src/services/native/documents.js';
import { createNativeFileSystem } from '../../../frontend/src/services/native/fileSystem.js';
import { createNativeShare } from '../../../frontend/src/services/native/share.js';
import { createTemporaryFiles } from '../../../frontend/src/services/native/temporaryFiles.js';
import { toSafeFileName } from '../../../frontend/src/utils/toSafeFileName.js';
import { useReactNativeFs } from '../../support/reactNativeFs.js';

// "Müller" in Windows-1252, which is not valid UTF-8.
const LEGACY_BYTES = Uint8Array.of(0x4d, 0xfc, 0x6c, 0x6c, 0x65, 0x72);

const fs = useReactNativeFs();
let fileServices;

beforeEach(() => {
  fileServices = { fs, temporaryFiles: createTemporaryFiles(fs) };
});

function writeSourceFile(relativePath) {
  const filePath = path.join(fs.CachesDirectoryPath, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, LEGACY_BYTES);
  return pathToFileURL(filePath).href;
}

test('temporary files of the previous launch are removed', async () => {
  const staleUrl = writeSourceFile('transfers/9/Old.pgn');
  await fileServices.temporaryFiles.createPath();
  expect(existsSync(fileURLToPath(staleUrl))).toBe(false);
});

describe('the document picker', () => {
  function pickFile(pick) {
    const picker = { pick, errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' } };
    return createNativeDocumentPicker({ picker, ...fileServices }).pickFile();
  }

  test('reads the exact bytes behind a percent-encoded URL', async () => {
    const uri = writeSourceFile('Müller 100%.pgn');
    const file = await pickFile(async () => [{ uri, name: 'Müller 100%.pgn', size: 6 }]);
    expect([...(await file.readBytes())]).toEqual([...LEGACY_BYTES]);
  });

  test('finds the name and size when the provider reports neither', async () => {
    const uri = writeSourceFile('Round 1.pgn');
    const file = await pickFile(async () => [{ uri, name: null, size: null }]);
    expect(file).toMatchObject({ name: 'Round 1.pgn', sizeBytes: 6 });
  });

  test('resolves with null when the user cancels', async () => {
    const cancellation = Object.assign(new Error('canceled'), { code: 'OPERATION_CANCELED' });
    expect(await pickFile(() => Promise.reject(cancellation))).toBeNull();
  });
});

describe('"Open with Rookscout"', () => {
  function createIncomingFiles(getInitialURL) {
    const linking = { getInitialURL, addEventListener: () => ({ remove: () => {} }) };
    return createNativeIncomingFiles({ linking, isIos: true, ...fileServices });
  }

  function waitForFile(incomingFiles) {
    return new Promise((resolve, reject) =>
      incomingFiles.subscribe({ onFile: resolve, onError: reject }),
    );
  }

  test('delivers the file that launched the app', async () => {
    const url = writeSourceFile('Documents/Inbox/Партии.pgn');
    const file = await waitForFile(createIncomingFiles(async () => url));
    expect(file).toMatchObject({ name: 'Партии.pgn', sizeBytes: 6 });
  });

  test('delivers the file that launched a second activity, and not the first one again', async () => {
    const firstUrl = writeSourceFile('Shared/First.pgn');
    const getInitialURL = jest.fn().mockResolvedValue(firstUrl);
    const incomingFiles = createIncomingFiles(getInitialURL);
    await waitForFile(incomingFiles);
    const repeatedFile = waitForFile(incomingFiles);
    getInitialURL.mockResolvedValue(writeSourceFile('Shared/Second.pgn'));
    const file = await Promise.race([repeatedFile, waitForFile(incomingFiles)]);
    expect(file.name).toBe('Second.pgn');
  });

  test('removes the copy that iOS left in the inbox', async () => {
    const url = writeSourceFile('Documents/Inbox/Games.pgn');
    await waitForFile(createIncomingFiles(async () => url));
    expect(existsSync(fileURLToPath(url))).toBe(false);
  });

  test('never removes a file outside the inbox', async () => {
    const url = writeSourceFile('Shared/Games.pgn');
    await waitForFile(createIncomingFiles(async () => url));
    expect(existsSync(fileURLToPath(url))).toBe(true);
  });

  test('reports a file that cannot be read', async () => {
    const url = `file://${fs.CachesDirectoryPath}/Missing.pgn`;
    await expect(waitForFile(createIncomingFiles(async () => url))).rejects.toThrow('ENOENT');
  });
});

describe('sharing', () => {
  async function shareAndGetPath(name, parts) {
    const shareSheet = { open: jest.fn() };
    await createNativeShare({ shareSheet, ...fileServices }).shareTextFile({ name, parts });
    return fileURLToPath(shareSheet.open.mock.calls[0][0].url);
  }

  test('writes the parts in order as UTF-8', async () => {
    const filePath = await shareAndGetPath('Games.pgn', ['1. e4 {Ход} ', '½-½']);
    expect(readFileSync(filePath, 'utf8')).toBe('1. e4 {Ход} ½-½');
  });

  test('shares the file under a safe form of its name', async () => {
    const filePath = await shareAndGetPath('Najdorf 6.Bg5/6.Be3.pgn', []);
    expect(readdirSync(path.dirname(filePath))).toEqual(['Najdorf 6.Bg5-6.Be3.pgn']);
  });

  test.each([
    ['../../Games.pgn', '-..-Games.pgn'],
    ['Mate #3: 100%?.pgn', 'Mate -3- 100-.pgn'],
    ['...pgn', 'Rookscout.pgn'],
    ['افتتاحيات.pgn', 'افتتاحيات.pgn'],
    [`${'😀'.repeat(80)}.pgn`, `${'😀'.repeat(60)}.pgn`],
  ])('the safe form of %j is %j', (name, expected) => {
    expect(toSafeFileName(name)).toBe(expected);
  });
});

describe('downloading a chunk', () => {
  const pendingPromise = new Promise(() => {});

  function downloadChunk(runDownload, signal) {
    fs.downloadFile = (options) => ({ jobId: 5, promise: runDownload(options) });
    fs.stopDownload = jest.fn();
    return createNativeFileSystem(fileServices).downloadChunk({ url: '/chunks/0', signal });
  }

  async function writeBody({ toFile }) {
    writeFileSync(toFile, 'abc');
    return { statusCode: 200 };
  }

  test('returns the SHA-256 of the body', async () => {
    const { sha256 } = await downloadChunk(writeBody);
    expect(sha256).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
  });

  test('leaves no file behind', async () => {
    await downloadChunk(writeBody);
    expect(readdirSync(`${fs.CachesDirectoryPath}/transfers`)).toEqual([]);
  });

  test('returns only the status of a refusal', async () => {
    expect(await downloadChunk(async () => ({ statusCode: 401 }))).toEqual({ status: 401 });
  });

  test('rejects when iOS reports a lost connection as resumable', async () => {
    const download = downloadChunk(({ resumable }) => {
      resumable();
      return pendingPromise;
    });
    await expect(download).rejects.toThrow('was interrupted');
  });

  test('stops the native download on abort', async () => {
    await expect(downloadChunk(() => pendingPromise, AbortSignal.abort())).rejects.toThrow(
      'was aborted',
    );
    expect(fs.stopDownload).toHaveBeenCalledWith(5);
  });
});
