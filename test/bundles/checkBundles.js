// `npm run check:bundles`: makes the release bundles for Android and iOS as Gradle and Xcode do,
// compiles them with Hermes, and checks that no stand-in is inside.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { execa } from 'execa';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');
const FRONTEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build/bundles');
const PLATFORMS = ['android', 'ios'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const FORBIDDEN_SOURCE =
  /^(dev|test|bench|backend)\/|node_modules\/(react-native-web|react-dom|stockfish|comlink|@sqlite\.org)\//;
const REQUIRED_SOURCES = ['frontend/App.js', 'frontend/native/specs/NativeStockfish.js'];
const BYTES_PER_MEGABYTE = 1e6;

async function bundleWithMetro(platform, bundlePath) {
  const options = { cwd: FRONTEND_DIRECTORY, preferLocal: true };
  await execa(options)`react-native bundle --platform ${platform} --dev false --minify false
    --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
}

function checkSources(bundlePath) {
  const sources = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources.map((source) =>
    path.relative(REPOSITORY_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  const problems = [
    ...sources.filter((source) => FORBIDDEN_SOURCE.test(source)).map((source) => `holds ${source}`),
    ...REQUIRED_SOURCES.filter((source) => !sources.includes(source)).map(
      (source) => `lacks ${source}`,
    ),
  ];
  if (problems.length > 0) throw new Error(`${bundlePath}\n${problems.join('\n')}`);
  return sources.length;
}

async function compileWithHermes(bundlePath) {
  const hermescPath = path.join(
    REPOSITORY_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  // The only Linux build of hermesc is for x86-64.
  const isEmulated = process.platform === 'linux' && process.arch !== 'x64';
  const command = isEmulated ? ['qemu-x86_64', hermescPath] : [hermescPath];
  const bytecodePath = `${bundlePath}.hbc`;
  await execa`${command} -O -w -emit-binary -out ${bytecodePath} ${bundlePath}`;
  return statSync(bytecodePath).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `index.${platform}.bundle`);
  await bundleWithMetro(platform, bundlePath);
  const moduleCount = checkSources(bundlePath);
  const megabytes = (await compileWithHermes(bundlePath)) / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${moduleCount} modules, ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}
