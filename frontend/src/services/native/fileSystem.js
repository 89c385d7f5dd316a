const TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 250;

/** Resolves with the HTTP status. The body is at `path` only after a success. */
function downloadToPath(fs, path, { url, headers, signal, onProgress }) {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = fs.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports progress only when there is a begin callback.
      begin: () => onProgress?.(0),
      progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      // On iOS a lost connection calls this and leaves the promise pending for ever.
      resumable: () => reject(new Error(`The download of ${url} was interrupted.`)),
    });

    function abortDownload() {
      fs.stopDownload(jobId);
      reject(new Error(`The download of ${url} was aborted.`));
    }

    if (signal?.aborted) abortDownload();
    signal?.addEventListener('abort', abortDownload);
    promise
      .then(({ statusCode }) => resolve(statusCode), reject)
      .finally(() => signal?.removeEventListener('abort', abortDownload));
  });
}

export function createNativeFileSystem({ fs, temporaryFiles }) {
  return {
    getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,

    /** Downloads through a file, because hashing megabytes in JavaScript takes Hermes seconds. */
    downloadChunk: (request) =>
      temporaryFiles.withPath(async (path) => {
        const status = await downloadToPath(fs, path, request);
        if (status !== 200) return { status };
        const sha256 = await fs.hash(path, 'sha256');
        return { status, bytes: await temporaryFiles.readBytes(path), sha256 };
      }),
  };
}
