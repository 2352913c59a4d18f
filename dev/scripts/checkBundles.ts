/** `npm run check:bundles`: the steps of a native release build that need no platform SDK. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { dependencies } from '../../package.json';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNative(...commandArguments: string[]): string {
  return runCommand('node_modules/.bin/react-native', commandArguments);
}

/** Returns the paths of the bundled modules, relative to the repository. */
function buildBundle(platform: Platform, bundlePath: string): string[] {
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in a native build, which leaves minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources.map(source => relative('.', source));
}

/** Dependencies with native code that the bundle imports, but that `platform` does not link. */
function findUnlinkedPackages(
  platform: Platform,
  modulePaths: string[],
  autolinking: AutolinkingConfig,
): string[] {
  return Object.keys(dependencies).filter(
    name =>
      existsSync(`node_modules/${name}/android`) &&
      modulePaths.some(path => path.startsWith(`node_modules/${name}/`)) &&
      !autolinking.dependencies[name]?.platforms[platform],
  );
}

function assertEmpty(names: string[], message: string): void {
  if (names.length > 0) {
    throw new Error(`${message}: ${names.join(', ')}`);
  }
}

function checkPlatform(
  platform: Platform,
  autolinking: AutolinkingConfig,
): void {
  if (!autolinking.project[platform]) {
    throw new Error(`Autolinking found no ${platform} project.`);
  }
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const modulePaths = buildBundle(platform, bundlePath);
  assertEmpty(
    modulePaths.filter(path => /^(dev|test)\//.test(path)),
    `The ${platform} bundle contains development modules`,
  );
  assertEmpty(
    findUnlinkedPackages(platform, modulePaths, autolinking),
    `The ${platform} bundle imports packages that are not linked`,
  );
  runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${join(OUTPUT_DIRECTORY, `${platform}-codegen`)}`,
  );
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${megabytes} MB of bytecode`,
  );
}

function main(): void {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const autolinking: AutolinkingConfig = JSON.parse(runReactNative('config'));
  PLATFORMS.forEach(platform => checkPlatform(platform, autolinking));
}

main();
