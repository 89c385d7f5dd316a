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
import { createHashForDigest, readChecksumList } from '../lib/tablebases/syzygy/checksumList.js';
import {
  readVerdicts,
  selectByVerdict,
  storeVerdict,
} from '../lib/tablebases/syzygy/fileVerdicts.js';
import { scanFile } from '../lib/tablebases/syzygy/scanFile.js';
import { findTableFiles } from '../lib/tablebases/syzygy/tableDirectory.js';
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

const listSyzygyFiles = ({ db, settings }) =>
  readVerdicts(db, findTableFiles(settings.syzygyPath, console.warn).values());

const listFileNames = (files) => files.map((file) => file.fileName);

async function printCoverage(services) {
  const builtNames = await listBuiltNames(services.db);
  const files = await listSyzygyFiles(services);
  const usableNames = new Set(listFileNames(files.filter((file) => file.verdict !== 'damaged')));
  const kinds = {
    'distance to mate': (name) => builtNames.has(name),
    'Syzygy results': (name) => usableNames.has(`${name}.rtbw`),
    'Syzygy distances': (name) => usableNames.has(`${name}.rtbz`),
  };
  for (let pieceCount = MIN_TABLE_PIECES; pieceCount <= MAX_TABLEBASE_PIECES; pieceCount++) {
    const names = listTableNames(pieceCount);
    for (const [kind, isPresent] of Object.entries(kinds)) {
      console.log(`${pieceCount} pieces, ${kind}: ${describeCoverage(names, isPresent)}`);
    }
  }
  const unverifiedNames = listFileNames(selectByVerdict(files, 'unverified'));
  if (unverifiedNames.length > 0) console.log(`Not verified yet: ${formatNames(unverifiedNames)}`);
  for (const { fileName } of selectByVerdict(files, 'damaged')) {
    console.log(`Damaged, and no longer used: ${fileName}`);
  }
}

/** Checks the file's own checksum and, if there is one, `digest`. Returns whether both match. */
async function verifyFile(db, { file, digest, onBytesRead }) {
  const hash = digest && createHashForDigest(digest);
  const pageChecksums = await scanFile({
    filePath: file.filePath,
    onChunk(chunk) {
      hash?.update(chunk);
      onBytesRead(chunk.length);
    },
  });
  const isIntact = pageChecksums !== null && hash?.digest('hex') === digest;
  await storeVerdict(db, file, isIntact ? pageChecksums : null);
  return isIntact;
}

async function verifyFiles(services, listPath) {
  const files = await listSyzygyFiles(services);
  if (files.length === 0) {
    throw new AppError('invalid_request', 'SYZYGY_PATH names no directory with Syzygy files');
  }
  const digests = listPath ? await readChecksumList(listPath) : new Map();
  const filePaths = files.map((file) => file.filePath);
  let intactCount = 0;
  await withFileProgressBar('Verifying', filePaths, async (onBytesRead) => {
    for (const file of files) {
      const digest = digests.get(file.fileName);
      if (await verifyFile(services.db, { file, digest, onBytesRead })) intactCount++;
    }
  });

  const unlistedNames = listFileNames(files).filter((fileName) => !digests.has(fileName));
  console.log(`Intact files: ${intactCount}`);
  if (listPath && unlistedNames.length > 0) {
    console.log(`Not in the list: ${formatNames(unlistedNames)}`);
  }
  await printCoverage(services);
  if (intactCount < files.length) process.exitCode = 1;
}

export function registerTablebaseCommands(program, withServices) {
  const tablebases = program.command('tablebases').description('manage the endgame tablebases');
  tablebases
    .command('build <tables...>')
    .description('generate distance-to-mate tables, by name (KRPvKR) or piece count (5); resumable')
    .action(withServices(buildTables));
  tablebases
    .command('verify [checksum-list]')
    .description('check all files in SYZYGY_PATH now, against a list too if one is given')
    .action(withServices(verifyFiles));
  tablebases
    .command('coverage')
    .description('show which endings are covered')
    .action(withServices(printCoverage));
}
