import assert from 'node:assert/strict';
import path from 'node:path';
import { z } from 'zod';
import {
  OUTPUT_DIRECTORY,
  readJson,
  runCommand,
  runReactNativeScript,
  type Platform,
} from './project';

const ENTRY_FILE = 'index.js';
const FORBIDDEN_DIRECTORIES = [
  'dev/',
  'e2e/',
  'server/',
  'tests/',
  'node_modules/react-dom/',
  'node_modules/react-native-web/',
];

const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export function checkReleaseBundle(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also skip minification, because Hermes compiles the bundle.
    '--minify=false',
    `--entry-file=${ENTRY_FILE}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const { sources } = readJson(`${bundlePath}.map`, sourceMapSchema);
  const modulePaths = sources.map(source => path.relative('.', source));
  assert(modulePaths.includes(ENTRY_FILE), `${bundlePath}.map does not list ${ENTRY_FILE}`);
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_DIRECTORIES.some(directory => modulePath.startsWith(directory)),
  );
  assert.deepEqual(forbiddenPaths, []);

  runCommand(HERMES_COMPILER, ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);
}
