// The organiser's commands: `npm run broadcast -- --help`. They use the HTTP API only, so they run
// on a computer at the venue.
import { BROADCAST_FORMATS, TIE_BREAKS } from '@rookscout/core/contracts/broadcasts.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { SPEEDS } from '@rookscout/core/masters/facets.js';
import { Command, Option } from 'commander';
import { readSmallFile } from '../lib/files/readSmallFile.js';
import { createOrganiserClient } from './organiserClient.js';
import { describePush, watchPgnFile } from './watchPgnFile.js';

const SETTINGS_HINT =
  "Set ROOKSCOUT_URL to the server's address, and ROOKSCOUT_EMAIL and ROOKSCOUT_PASSWORD to an organiser's login.";

/** Wraps a command's action, which then receives a client before its own arguments. */
function withClient(action) {
  return (...commandArguments) => {
    const {
      ROOKSCOUT_URL: serverUrl,
      ROOKSCOUT_EMAIL: email,
      ROOKSCOUT_PASSWORD: password,
    } = process.env;
    if (!serverUrl || !email || !password) throw new AppError('invalid_request', SETTINGS_HINT);
    return action(createOrganiserClient({ serverUrl, email, password }), ...commandArguments);
  };
}

async function printBroadcasts(client) {
  for (const broadcast of (await client.listBroadcasts()).broadcasts) {
    console.log(`${broadcast.id}  ${broadcast.name}`);
    for (const round of broadcast.rounds) {
      console.log(`  ${round.id}  ${round.name} (${round.status})`);
    }
  }
}

async function createBroadcast(client, name, options) {
  console.log((await client.createBroadcast({ name, ...options })).broadcast.id);
}

async function createRound(client, broadcastId, name, startsAt) {
  console.log((await client.createRound(broadcastId, { name, startsAt })).round.id);
}

async function pushFile(client, roundId, filePath) {
  console.log(describePush(await client.pushPgn(roundId, await readSmallFile(filePath))));
}

function watchFile(client, roundId, filePath) {
  const abortController = new AbortController();
  process.on('SIGINT', () => abortController.abort());
  return watchPgnFile({
    filePath,
    pushPgn: (bytes) => client.pushPgn(roundId, bytes),
    log: (message) => console.log(`${new Date().toLocaleTimeString()} ${message}`),
    signal: abortController.signal,
  });
}

const program = new Command('npm run broadcast --').description(
  `Run a broadcast. ${SETTINGS_HINT}`,
);
program
  .command('list')
  .description('print events and their rounds')
  .action(withClient(printBroadcasts));
program
  .command('create <name>')
  .description('create an event and print its id')
  .option('--location <text>', 'the city or venue')
  .addOption(new Option('--format <format>', 'default: swiss').choices(BROADCAST_FORMATS))
  .addOption(new Option('--speed <speed>', 'default: classical').choices(SPEEDS))
  .addOption(new Option('--tie-breaks <names...>', 'in order of priority').choices(TIE_BREAKS))
  .option('--delay-seconds <seconds>', 'hold every push back against cheating', Number)
  .action(withClient(createBroadcast));
program
  .command('add-round <event-id> <name> <starts-at>')
  .description('add a round, starting for example at 2030-01-31T15:00:00+01:00, and print its id')
  .action(withClient(createRound));
program
  .command('push <round-id> <file>')
  .description('push a PGN file once')
  .action(withClient(pushFile));
program
  .command('watch <round-id> <file>')
  .description('push the PGN file that DGT LiveChess writes, whenever it changes')
  .action(withClient(watchFile));
program
  .command('delete <event-id>')
  .description('delete an event and its games')
  .action(withClient((client, broadcastId) => client.deleteBroadcast(broadcastId)));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof AppError || error.syscall ? error.message : error);
  process.exitCode = 1;
}
