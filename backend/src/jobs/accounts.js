import { purgeDeletedAccounts, purgeExpiredRows } from '../lib/accounts/purge.js';

export function createAccountJobs(services) {
  return [
    { name: 'sendSignInCode', run: (codeRequest) => services.signInCodes.sendCode(codeRequest) },
    // Each deletion queues this job too; the daily run covers one that failed for good.
    { name: 'purgeDeletedAccounts', cron: '23 4 * * *', run: () => purgeDeletedAccounts(services) },
    { name: 'purgeExpiredRows', cron: '41 * * * *', run: () => purgeExpiredRows(services) },
  ];
}
