import { AxiosError } from 'axios';

/** Like `http.request`, but the timeout restarts whenever part of the reply arrives. */
export async function requestWithIdleTimeout(http, config) {
  const timeoutMs = http.defaults.timeout;
  const controller = new AbortController();
  let timer;

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  restartTimer();
  try {
    const { signal } = controller;
    return await http.request({ ...config, timeout: 0, signal, onDownloadProgress: restartTimer });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new AxiosError(`No data arrived for ${timeoutMs} ms`, AxiosError.ETIMEDOUT);
  } finally {
    clearTimeout(timer);
  }
}
