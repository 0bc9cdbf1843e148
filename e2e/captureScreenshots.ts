import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);

if (!outputDirectory || outputDirectory.startsWith('-')) {
  console.error('Usage: npm run capture:screenshots -- <directory> [Playwright options]');
  process.exit(1);
}

// npm changes the working directory and keeps the caller's in INIT_CWD.
process.env.SCREENSHOT_DIRECTORY = path.resolve(process.env.INIT_CWD ?? '', outputDirectory);

const { status } = spawnSync(
  'playwright',
  ['test', '--project=screenshots', '--config=e2e', ...playwrightArguments],
  { stdio: 'inherit' },
);
process.exit(status ?? 1);
