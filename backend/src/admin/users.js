import { EmailSchema, ROLES } from '@rookscout/core/contracts/accounts.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { SUBSCRIPTION_STATUSES } from '@rookscout/core/contracts/tiers.js';
import { Argument } from 'commander';
import { z } from 'zod';
import { saveSubscription } from '../lib/accounts/subscriptions.js';
import { findCredentials, readUser, updateUser } from '../lib/accounts/users.js';
import { parseInput } from '../lib/validation.js';

const PeriodEndSchema = z.union([z.iso.date(), z.iso.datetime({ offset: true })], {
  error: 'expected a date such as 2030-01-31 or 2030-01-31T12:00:00Z',
});

async function findUserId({ db }, email) {
  const credentials = await findCredentials(db, parseInput(EmailSchema, email, 'email'));
  if (!credentials) throw new AppError('not_found', `No account has the address ${email}`);
  return credentials.id;
}

async function printUser(services, email) {
  const user = await readUser(services, await findUserId(services, email));
  console.log(JSON.stringify(user, null, 2));
}

async function setRole(services, email, role) {
  await updateUser(services.db, await findUserId(services, email), { role });
  await printUser(services, email);
}

async function setSubscription(services, email, status, { until }) {
  const periodEnd =
    status === 'none' ? null : new Date(parseInput(PeriodEndSchema, until, '--until'));
  if (status === 'active' && periodEnd <= services.clock.now()) {
    throw new AppError(
      'invalid_request',
      `--until: ${periodEnd.toISOString()} has passed; a date alone means the start of that day`,
    );
  }
  await saveSubscription(services.db, await findUserId(services, email), { status, periodEnd });
  await printUser(services, email);
}

export function registerUserCommands(program, withServices) {
  const command = program.command('users').description('inspect accounts, set roles and tiers');
  command.command('show <email>').description('print an account').action(withServices(printUser));
  command
    .command('set-role <email>')
    .description('grant or withdraw the right to run broadcasts')
    .addArgument(new Argument('<role>').choices(ROLES))
    .action(withServices(setRole));
  command
    .command('set-subscription <email>')
    .description('set the subscription, and with it the tier')
    .addArgument(new Argument('<status>').choices(SUBSCRIPTION_STATUSES))
    .option(
      '--until <date>',
      'when the paid period ends, at 00:00 UTC for a date alone; required unless status is none',
    )
    .action(withServices(setSubscription));
}
