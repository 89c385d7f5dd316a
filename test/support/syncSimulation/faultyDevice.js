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

function injectNetworkFaults(apiClient, device, schedule) {
  async function request(config) {
    const hasFault = (probability) => schedule.hasFaults && schedule.nextRandom() < probability;
    const isPush = config.method !== undefined;
    if (isPush && hasFault(0.15)) schedule.delayedRequests.push(() => apiClient.request(config));
    if (hasFault(0.1)) {
      throw new ApiError(schedule.pickItem(['offline', 'timeout']), 'Request lost');
    }

    const pageLimit = !isPush && hasFault(0.3) && { params: { ...config.params, maxBytes: 600 } };
    const reply = await apiClient.request({ ...config, ...pageLimit });
    if (hasFault(0.15)) await schedule.editRandomly(device);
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
