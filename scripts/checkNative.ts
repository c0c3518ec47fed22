/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const PLATFORMS = ['ios', 'android'] as const;
type NativePlatform = (typeof PLATFORMS)[number];

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

/** Returns the command's standard output, and throws if it fails. */
function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

function queryAutolinking<Result>(
  subcommand: string,
  platform: NativePlatform,
): Result {
  return JSON.parse(
    runCommand('expo-modules-autolinking', [
      subcommand,
      `--platform=${platform}`,
      '--json',
    ]),
  );
}

/** Lists the app's dependencies that ship native code for `platform`. */
function listNativeDependencies(platform: NativePlatform): string[] {
  const { dependencies } = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'package.json'), 'utf8'),
  );
  const sourceDirectories = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return Object.keys(dependencies).filter(name =>
    readdirSync(path.join(ROOT_DIRECTORY, 'node_modules', name)).some(entry =>
      sourceDirectories.includes(entry),
    ),
  );
}

function checkAutolinking(platform: NativePlatform): string {
  const { dependencies } = queryAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  const { modules } = queryAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform,
  );
  const linkedNames = new Set([
    ...Object.keys(dependencies),
    ...modules.map(({ packageName }) => packageName),
  ]);
  const unlinkedNames = listNativeDependencies(platform).filter(
    name => !linkedNames.has(name),
  );
  assert(
    unlinkedNames.length === 0,
    `Native packages are not linked: ${unlinkedNames}`,
  );

  // `verify` exits with 0 even when it finds duplicates.
  const { duplicates } = queryAutolinking<{ duplicates: { name: string }[] }>(
    'verify',
    platform,
  );
  assert(
    duplicates.length === 0,
    `Native packages are installed twice: ${duplicates.map(({ name }) => name)}`,
  );

  return `${linkedNames.size} native packages linked, none duplicated`;
}

function checkCodegen(
  platform: NativePlatform,
  outputDirectory: string,
): string {
  const codegenDirectory = path.join(outputDirectory, `${platform}-codegen`);
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const headerCount = readdirSync(codegenDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).filter(name => name.endsWith('.h')).length;
  assert(headerCount > 0, `Codegen wrote no header for platform=${platform}`);
  return `codegen wrote ${headerCount} headers`;
}

function checkReleaseBundle(
  platform: NativePlatform,
  outputDirectory: string,
): string {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runCommand('expo', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    // Hermes compiles the bundle, so Xcode and Gradle do not minify it either.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const sources: string[] = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  ).sources;
  assert(sources.includes('/App.tsx'), 'The source map does not list App.tsx');
  const devSources = sources.filter(source =>
    /^\/(dev|node_modules\/react-native-web)\//.test(source),
  );
  assert(
    devSources.length === 0,
    `The release bundle contains dev code: ${devSources}`,
  );

  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  return `${sources.length} modules, none from dev/, compiled to ${megabytes} MB of Hermes bytecode`;
}

function main(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'todoku-native-'));
  // Metro caches inlined build settings under TMPDIR; a real release must not reuse these.
  process.env.TMPDIR = outputDirectory;
  process.loadEnvFile(path.join(ROOT_DIRECTORY, '.env.example'));
  try {
    for (const platform of PLATFORMS) {
      for (const runCheck of [
        checkAutolinking,
        checkCodegen,
        checkReleaseBundle,
      ]) {
        console.log(`${platform}: ${runCheck(platform, outputDirectory)}`);
      }
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

main();
