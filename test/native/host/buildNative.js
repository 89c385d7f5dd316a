// Builds the engine module for Linux, with the phones' own CMake file and real codegen.
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { build as bundleWithVite } from 'vite';
import {
  ARM64_BUILD_DIRECTORY,
  BUILD_DIRECTORY,
  HOST_BUILD_DIRECTORY,
  HOST_SCRIPT_PATH,
  REPOSITORY_DIRECTORY,
} from './paths.js';

const CODEGEN_DIRECTORY = path.join(BUILD_DIRECTORY, 'codegen');
const SPEC_DIRECTORY = path.join(
  CODEGEN_DIRECTORY,
  'android/app/build/generated/source/codegen/jni/react/renderer/components/RookscoutSpecs',
);
// The baseline of Android's x86-64 ABI. Its vectors have 128 bits, as NEON's do.
export const HOST_DEFINITIONS =
  process.arch === 'x64' ? { CMAKE_CXX_FLAGS: '-march=x86-64-v2' } : {};

export async function buildWithCmake(sourceDirectory, buildDirectory, definitions) {
  const options = Object.entries({ CMAKE_CXX_COMPILER: 'clang++', ...definitions }).map(
    ([name, value]) => `-D${name}=${value}`,
  );
  await execa`cmake -S ${sourceDirectory} -B ${buildDirectory} ${options}`;
  await execa`cmake --build ${buildDirectory} --parallel ${availableParallelism()}`;
}

async function generateSpec() {
  const options = { cwd: path.join(REPOSITORY_DIRECTORY, 'frontend'), preferLocal: true };
  await execa(options)`react-native codegen --platform android --outputPath ${CODEGEN_DIRECTORY}`;
}

async function bundleHostScript() {
  await bundleWithVite({
    configFile: false,
    logLevel: 'warn',
    build: {
      outDir: path.dirname(HOST_SCRIPT_PATH),
      lib: {
        entry: path.join(import.meta.dirname, 'hostScript.js'),
        formats: ['iife'],
        name: 'hostScript',
        fileName: () => path.basename(HOST_SCRIPT_PATH),
      },
    },
  });
}

export async function buildForHost() {
  await Promise.all([generateSpec(), bundleHostScript()]);
  await buildWithCmake(import.meta.dirname, HOST_BUILD_DIRECTORY, {
    ...HOST_DEFINITIONS,
    SPEC_DIR: SPEC_DIRECTORY,
  });
}

export async function buildForArm64() {
  await buildWithCmake(import.meta.dirname, ARM64_BUILD_DIRECTORY, {
    CMAKE_SYSTEM_NAME: 'Linux',
    CMAKE_CXX_COMPILER_TARGET: 'aarch64-linux-gnu',
    CMAKE_EXE_LINKER_FLAGS: '-static',
  });
}
