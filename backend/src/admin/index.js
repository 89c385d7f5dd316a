// The operator's commands: `npm run admin -- --help`.
import '../installTextDecoder.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { Command } from 'commander';
import { createBaseServices } from '../baseServices.js';
import { loadEnvironment } from '../environment.js';
import { createLogger, unwrapQueryError } from '../lib/logger.js';
import { getDefaultDatabaseUrl, parseBaseSettings, SettingsError } from '../settings.js';
import { prepareDatabase } from '../startup.js';
import { registerCloudCommands } from './cloud.js';
import { registerGameCommands } from './games.js';
import { registerPackCommands } from './pack.js';
import { registerPlayerCommands } from './players.js';
import { registerPuzzleCommands } from './puzzles.js';
import { registerTablebaseCommands } from './tablebases.js';
import { registerUserCommands } from './users.js';

/** Wraps a command's action, which then receives the base services before its own arguments. */
function withServices(action) {
  return async (...commandArguments) => {
    const environment = loadEnvironment();
    const databaseUrl = environment.DATABASE_URL || getDefaultDatabaseUrl(environment);
    const services = createBaseServices({
      settings: parseBaseSettings({ ...environment, DATABASE_URL: databaseUrl }),
      logger: createLogger({ stream: process.stderr }),
    });
    try {
      await prepareDatabase(services.pool);
      await action(services, ...commandArguments);
    } finally {
      await services.pool.end();
    }
  };
}

function isOperatorError(error) {
  return error instanceof AppError || error instanceof SettingsError || Boolean(error.syscall);
}

const program = new Command('npm run admin --').description('Operate a Rookscout server');
registerUserCommands(program, withServices);
registerCloudCommands(program, withServices);
registerGameCommands(program, withServices);
registerPackCommands(program, withServices);
registerPlayerCommands(program, withServices);
registerPuzzleCommands(program, withServices);
registerTablebaseCommands(program, withServices);

try {
  await program.parseAsync();
} catch (error) {
  console.error(isOperatorError(error) ? error.message : unwrapQueryError(error));
  process.exitCode = 1;
}
