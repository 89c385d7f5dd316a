// A device whose requests are lost, repeated or delayed, and which can be killed in mid-write.
import { ApiError } from '../../../frontend/src/services/apiError.js';
import { createTestDevice } from '../testLibrary.js';

export class KilledError extends Error {}

function injectKills({ openDatabase, storage }, device) {
  const guardOperation =
    (operation) =>
    async (...args) => {
      if (device.stepsUntilKill-- <= 0) throw new KilledError();
      return operation(...args);
    };
  return {
    storage: { ...storage, setItem: guardOperation(storage.setItem) },
    openDatabase(name) {
      const database = openDatabase(name);
      return {
        execute: guardOperation(database.execute),
        executeBatch: guardOperation(database.executeBatch),
        transaction: (callback) =>
          database.transaction(({ execute }) => callback({ execute: guardOperation(execute) })),
      };
    },
  };
}

/** Sends only the first edits of a batch, as a slow line's small pages do. */
function truncateBatch(config) {
  const edits = config.data?.edits?.slice(0, 2);
  return edits ? { ...config, data: { ...config.data, edits } } : config;
}

function ignoreRefusal(error) {
  if (!['conflict', 'storage_exceeded'].includes(error.code)) throw error;
}

function injectNetworkFaults(apiClient, device, schedule) {
  async function request(fullConfig) {
    const isReservation = fullConfig.url.endsWith('/reservation');
    // Only a killed import releases its reservation here, and a killed process sends nothing.
    if (isReservation && fullConfig.method === 'delete') throw new KilledError();
    const hasFault = (probability) => schedule.hasFaults && schedule.nextRandom() < probability;
    const config = hasFault(0.3) ? truncateBatch(fullConfig) : fullConfig;
    const isPush = config.method !== undefined;
    if (isPush && hasFault(0.15)) {
      schedule.delayedRequests.push(() => apiClient.request(config).catch(ignoreRefusal));
    }
    if (hasFault(0.1)) {
      throw new ApiError(schedule.pickItem(['offline', 'timeout']), 'Request lost');
    }

    const pageLimit = !isPush && hasFault(0.3) && { params: { ...config.params, maxBytes: 600 } };
    const reply = await apiClient.request({ ...config, ...pageLimit });
    if (!isReservation && hasFault(0.15)) await schedule.editRandomly(device);
    if (hasFault(0.15)) throw new ApiError('offline', 'Reply lost');
    return reply;
  }
  return { request };
}

export function createFaultyDevice(schedule) {
  const device = createTestDevice(schedule);
  device.stepsUntilKill = Infinity;
  device.wrapServices = (services) => ({
    ...services,
    ...injectKills(services, device),
    apiClient: injectNetworkFaults(services.apiClient, device, schedule),
  });
  device.restart();
  return device;
}
