import { purgeExpiredRows } from '../lib/accounts/purge.js';

export function createAccountJobs(services) {
  return [{ name: 'purgeExpiredRows', cron: '41 * * * *', run: () => purgeExpiredRows(services) }];
}
