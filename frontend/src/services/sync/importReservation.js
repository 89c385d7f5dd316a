// Asks the server for an import's storage before the device writes it. Without an answer the import
// goes ahead, and the server decides when sync sends its first part.
import { ImportReservationSchema } from '@rookscout/core/contracts/library.js';

// On bad wifi, the user should not wait long for what the device can do alone.
const MAX_WAIT_MS = 3000;

export function createImportReservation(apiClient, importId) {
  const config = { url: `/imports/${importId}/reservation`, schema: ImportReservationSchema };
  let reservationRequest;

  /**
   * Rejects only with the server's storage_exceeded, unless unsent deletions of `freedBytes` make up
   * for the shortfall. `signal` ends the wait, not the request.
   */
  function reserveBytes(sizeBytes, { freedBytes, signal }) {
    const isRefusal = ({ code, details }) =>
      code === 'storage_exceeded' && details.requiredBytes - freedBytes > details.limitBytes;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(resolve, MAX_WAIT_MS);
      signal?.addEventListener('abort', resolve);
      reservationRequest = apiClient
        .request({ ...config, method: 'put', data: { sizeBytes } })
        .then(resolve, (error) => (isRefusal(error) ? reject(error) : resolve()))
        .finally(() => clearTimeout(timer));
    });
  }

  /** Never rejects: a reservation that is not released expires. */
  async function releaseBytes() {
    await reservationRequest;
    await apiClient.request({ ...config, method: 'delete' }).catch(() => {});
  }

  return { reserveBytes, releaseBytes };
}
