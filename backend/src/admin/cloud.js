import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { listMonthCharges } from '../lib/cloud/charges.js';
import { createSessionRecords } from '../lib/cloud/sessionRecords.js';
import { parseInput } from '../lib/validation.js';

const MonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'expected a month such as 2030-01');
const COLUMNS = ['userId', 'email', 'sessionCount', 'billedMinutes', 'costCents', 'currency'];

async function exportCharges(services, { month }) {
  const date = month ? new Date(parseInput(MonthSchema, month, '--month')) : services.clock.now();
  await createSessionRecords(services).settleSessions();
  const charges = await listMonthCharges(services.db, date);
  // An address may start with + or -, which a spreadsheet would run as a formula.
  process.stdout.write(
    stringify(charges, { header: true, columns: COLUMNS, escapeFormulas: true }),
  );
}

export function registerCloudCommands(program, withServices) {
  program
    .command('cloud')
    .description('cloud engine billing')
    .command('export')
    .description('print what each user owes for ended sessions, as CSV')
    .option('--month <YYYY-MM>', 'the UTC month (default: the current one)')
    .action(withServices(exportCharges));
}
