// The organiser's commands: `npm run broadcast -- --help`. They use the HTTP API only, so they run
// on a computer at the venue.
import { BROADCAST_FORMATS, TIE_BREAKS } from '@rookscout/core/contracts/broadcasts.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { SPEEDS } from '@rookscout/core/masters/facets.js';
import { Command, Option } from 'commander';
import { z } from 'zod';
import { readSmallFile } from '../lib/files/readSmallFile.js';
import { parseInput } from '../lib/validation.js';
import {
  parsePgnPath,
  parseSeconds,
  parseStartTime,
  START_TIME_EXAMPLE,
} from './argumentParsers.js';
import { createOrganiserClient } from './organiserClient.js';
import { describePush, watchPgnFile } from './watchPgnFile.js';

const SETTINGS_HINT =
  "Set ROOKSCOUT_URL to the server's address, and ROOKSCOUT_EMAIL and ROOKSCOUT_PASSWORD to an organiser's login.";

const ServerUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'expected an address such as https://api.example.org',
});

/** Wraps a command's action, which then receives a client before its own arguments. */
function withClient(action) {
  return (...commandArguments) => {
    const {
      ROOKSCOUT_URL: serverUrl,
      ROOKSCOUT_EMAIL: email,
      ROOKSCOUT_PASSWORD: password,
    } = process.env;
    if (!serverUrl || !email || !password) throw new AppError('invalid_request', SETTINGS_HINT);
    parseInput(ServerUrlSchema, serverUrl, 'ROOKSCOUT_URL');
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

async function printGames(client, roundId) {
  for (const { gameId, white, black, result, ply } of (await client.readBoards(roundId)).boards) {
    console.log(`${gameId}  ${white.name} - ${black.name} ${result} (${ply} plies)`);
  }
}

async function deleteGames(client, gameIds) {
  for (const gameId of gameIds) await client.deleteGame(gameId);
}

async function createBroadcast(client, name, options) {
  console.log((await client.createBroadcast({ name, ...options })).broadcast.id);
}

async function createRound(client, broadcastId, name, startsAt) {
  console.log((await client.createRound(broadcastId, { name, startsAt })).round.id);
}

async function pushFile(client, roundId, filePath) {
  const reply = await client.pushPgn(roundId, await readSmallFile(filePath));
  console.log(describePush(reply));
  if (reply.gameCount === 0) {
    throw new AppError('no_games', `${filePath} has no game for this round`);
  }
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

function addEventOptions(command) {
  return command
    .option('--location <text>', 'the city or venue')
    .addOption(new Option('--format <format>', 'a new event is swiss').choices(BROADCAST_FORMATS))
    .addOption(new Option('--speed <speed>', 'a new event is classical').choices(SPEEDS))
    .addOption(new Option('--tie-breaks <names...>', 'in order of priority').choices(TIE_BREAKS))
    .option('--delay-seconds <seconds>', 'hold every push back against cheating', parseSeconds);
}

const program = new Command('npm run broadcast --').description(
  `Run a broadcast. ${SETTINGS_HINT}`,
);
program
  .command('list')
  .description('print events and their rounds')
  .action(withClient(printBroadcasts));
program
  .command('games <round-id>')
  .description("print a round's games and their ids")
  .action(withClient(printGames));
addEventOptions(program.command('create <name>'))
  .description('create an event and print its id')
  .action(withClient(createBroadcast));
addEventOptions(program.command('change <event-id>'))
  .description("change an event's details or delay")
  .option('--name <name>', "the event's name")
  .action(
    withClient((client, broadcastId, changes) => client.changeBroadcast(broadcastId, changes)),
  );
program
  .command('add-round <event-id> <name>')
  .description('add a round and print its id')
  .argument('<starts-at>', `such as ${START_TIME_EXAMPLE}`, parseStartTime)
  .action(withClient(createRound));
program
  .command('change-round <round-id>')
  .description("change a round's name or start")
  .option('--name <name>', "the round's name")
  .option('--starts-at <time>', `such as ${START_TIME_EXAMPLE}`, parseStartTime)
  .action(withClient((client, roundId, changes) => client.changeRound(roundId, changes)));
program
  .command('push <round-id>')
  .argument('<file>', 'a PGN file', parsePgnPath)
  .description('push a PGN file once')
  .action(withClient(pushFile));
program
  .command('watch <round-id>')
  .argument('<file>', 'a PGN file', parsePgnPath)
  .description('push the PGN file that DGT LiveChess writes, whenever it changes')
  .action(withClient(watchFile));
program
  .command('delete <event-id>')
  .description('delete an event and its games')
  .action(withClient((client, broadcastId) => client.deleteBroadcast(broadcastId)));
program
  .command('delete-round <round-id>')
  .description('delete a round, its games and its delayed pushes')
  .action(withClient((client, roundId) => client.deleteRound(roundId)));
program
  .command('delete-game <game-ids...>')
  .description('delete games that were pushed by mistake')
  .action(withClient(deleteGames));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof AppError || error.syscall ? error.message : error);
  process.exitCode = 1;
}
