import { AppError } from '@rookscout/core/contracts/errors.js';
import { MAX_TABLEBASE_PIECES } from '@rookscout/core/contracts/tablebase.js';
import { listBuiltNames } from '../lib/tablebases/dtm/blockStore.js';
import { createTableBuilder, listMissingTables } from '../lib/tablebases/dtm/tableBuilder.js';
import { MAX_DTM_PIECES } from '../lib/tablebases/dtm/TableLayout.js';
import {
  describeMaterial,
  listTableNames,
  MIN_TABLE_PIECES,
  parseTableName,
} from '../lib/tablebases/material.js';
import { findTableFiles } from '../lib/tablebases/syzygy/tableDirectory.js';
import {
  listDamagedFileNames,
  readChecksumList,
  verifyFile,
} from '../lib/tablebases/syzygy/verifyFiles.js';
import { withFileProgressBar, withProgressBar } from './progressBar.js';

const TABLE_NAME_PATTERN = /^K[QRBNP]*vK[QRBNP]*$/;
const MAX_LISTED_NAMES = 8;

function formatNames(names) {
  const omittedCount = names.length - MAX_LISTED_NAMES;
  const list = names.slice(0, MAX_LISTED_NAMES).join(', ');
  return omittedCount > 0 ? `${list} and ${omittedCount} more` : list;
}

/** Returns the tables that `text` selects: a piece count, or material in any order or case. */
function selectTables(text) {
  const name = text.toUpperCase().replace('V', 'v');
  const pieces = TABLE_NAME_PATTERN.test(name) ? parseTableName(name) : null;
  const pieceCount = pieces?.length ?? Number(text);
  if (
    !Number.isInteger(pieceCount) ||
    pieceCount < MIN_TABLE_PIECES ||
    pieceCount > MAX_DTM_PIECES
  ) {
    const expected = `a table such as KRPvKR, or a piece count, of ${MIN_TABLE_PIECES} to ${MAX_DTM_PIECES} pieces`;
    throw new AppError('invalid_request', `Cannot build "${text}": expected ${expected}`);
  }
  return pieces ? [describeMaterial(pieces).name] : listTableNames(pieceCount);
}

async function buildTables(services, selections) {
  const names = await listMissingTables(services.db, selections.flatMap(selectTables));
  await withProgressBar(async (showProgress) => {
    for (const [index, name] of names.entries()) {
      const stage = `${name} (${index + 1}/${names.length})`;
      const onProgress = (progress) => showProgress({ stage, ...progress });
      // Ending the thread frees one table's memory before the next table allocates its own.
      const tableBuilder = createTableBuilder(services);
      await tableBuilder.buildTables([name], { onProgress }).finally(tableBuilder.close);
    }
  });
  console.log(`Tables built: ${names.length}`);
}

function describeCoverage(names, isPresent) {
  const missingNames = names.filter((name) => !isPresent(name));
  const summary = `${names.length - missingNames.length} of ${names.length}`;
  const isPartial = missingNames.length > 0 && missingNames.length < names.length;
  return isPartial ? `${summary}; missing ${formatNames(missingNames)}` : summary;
}

async function printCoverage({ db, settings }) {
  const builtNames = await listBuiltNames(db);
  const files = findTableFiles(settings.syzygyPath, await listDamagedFileNames(db));
  const kinds = {
    'distance to mate': (name) => builtNames.has(name),
    'Syzygy results': (name) => files.has(`${name}.rtbw`),
    'Syzygy distances': (name) => files.has(`${name}.rtbz`),
  };
  for (let pieceCount = MIN_TABLE_PIECES; pieceCount <= MAX_TABLEBASE_PIECES; pieceCount++) {
    const names = listTableNames(pieceCount);
    for (const [kind, isPresent] of Object.entries(kinds)) {
      console.log(`${pieceCount} pieces, ${kind}: ${describeCoverage(names, isPresent)}`);
    }
  }
}

async function verifyFiles(services, listPath) {
  const filePaths = findTableFiles(services.settings.syzygyPath);
  if (filePaths.size === 0) {
    throw new AppError('invalid_request', 'SYZYGY_PATH names no directory with Syzygy files');
  }
  const digests = await readChecksumList(listPath);
  const listedNames = [...filePaths.keys()].filter((fileName) => digests.has(fileName));
  const listedPaths = listedNames.map((fileName) => filePaths.get(fileName));
  const damagedNames = [];
  await withFileProgressBar('Verifying', listedPaths, async (onBytesRead) => {
    for (const fileName of listedNames) {
      const file = { fileName, filePath: filePaths.get(fileName), digest: digests.get(fileName) };
      if (!(await verifyFile(services.db, file, onBytesRead))) damagedNames.push(fileName);
    }
  });

  const unlistedNames = [...filePaths.keys()].filter((fileName) => !digests.has(fileName));
  console.log(`Intact files: ${listedNames.length - damagedNames.length}`);
  if (unlistedNames.length > 0) console.log(`Not in the list: ${formatNames(unlistedNames)}`);
  for (const fileName of damagedNames) console.log(`Damaged, and no longer used: ${fileName}`);
  await printCoverage(services);
  if (damagedNames.length > 0) process.exitCode = 1;
}

export function registerTablebaseCommands(program, withServices) {
  const tablebases = program.command('tablebases').description('manage the endgame tablebases');
  tablebases
    .command('build <tables...>')
    .description('generate distance-to-mate tables, by name (KRPvKR) or piece count (5); resumable')
    .action(withServices(buildTables));
  tablebases
    .command('verify <checksum-list>')
    .description('check the files in SYZYGY_PATH, and stop using the damaged ones')
    .action(withServices(verifyFiles));
  tablebases
    .command('coverage')
    .description('show which endings are covered')
    .action(withServices(printCoverage));
}
