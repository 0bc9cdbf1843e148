import { existsSync } from 'node:fs';
import path from 'node:path';
import { invariant } from 'es-toolkit';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    return CHROMIUM_PATH;
  }
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  ).find(existsSync);
  invariant(
    executablePath,
    `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
  );
  return executablePath;
}
