/** Stands in for the native engine module: Stockfish's small single-threaded WASM build in a worker. */
import scriptUrl from 'stockfish/bin/stockfish-19-lite-single.js?url';
import wasmUrl from 'stockfish/bin/stockfish-19-lite-single.wasm?url';

async function downloadToObjectUrl(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

export function createBrowserEngineTransport() {
  // A phone's engine is part of the app, so this one must also start after the page goes offline.
  const downloads = Promise.all([scriptUrl, wasmUrl].map(downloadToObjectUrl));
  // A failed download is reported by the engine's start.
  downloads.catch(() => {});

  return async function startEngineProcess({ onLine, onExit }) {
    const [scriptObjectUrl, wasmObjectUrl] = await downloads;
    const worker = new Worker(`${scriptObjectUrl}#${encodeURIComponent(wasmObjectUrl)}`);
    worker.addEventListener('message', ({ data }) => onLine(data));
    worker.addEventListener('error', () => onExit());
    return { sendLine: (line) => worker.postMessage(line), terminate: () => worker.terminate() };
  };
}
