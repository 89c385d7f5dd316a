import { purgeTombstones } from '../lib/library/purgeTombstones.js';

export function createLibraryJobs(services) {
  return [{ name: 'purgeTombstones', cron: '17 3 * * *', run: () => purgeTombstones(services) }];
}
