async function computeSha256(bytes) {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Uses only fetch and Web Crypto, so the Node tests share it. */
export async function downloadChunk({ url, headers, signal, onProgress }) {
  const response = await fetch(url, { headers, signal, cache: 'no-store' });
  if (response.status !== 200) {
    await response.body?.cancel();
    return { status: response.status };
  }

  const parts = [];
  let receivedBytes = 0;
  for await (const part of response.body) {
    parts.push(part);
    receivedBytes += part.length;
    onProgress?.(receivedBytes);
  }
  const bytes = new Uint8Array(await new Blob(parts).arrayBuffer());
  return { status: response.status, bytes, sha256: await computeSha256(bytes) };
}

async function getFreeBytes() {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
}

export function createBrowserFileSystem() {
  return { getFreeBytes, downloadChunk };
}
