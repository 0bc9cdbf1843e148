import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    outputDirectory: string;
  }
}

/** Compiles the server once per run, into a temporary release directory that leaves dist/ alone. */
export default async function buildServer(project: TestProject) {
  const serverDirectory = project.config.root;
  const releaseDirectory = await mkdtemp(path.join(tmpdir(), 'draftside-release-'));
  const outputDirectory = path.join(releaseDirectory, 'dist');

  await promisify(execFile)(
    'npm',
    ['run', 'build', '--', '--noCheck', '--outDir', outputDirectory],
    { cwd: serverDirectory },
  );
  for (const name of ['package.json', 'migrations', 'public']) {
    await cp(path.join(serverDirectory, name), path.join(releaseDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(serverDirectory, 'node_modules'),
    path.join(releaseDirectory, 'node_modules'),
  );

  project.provide('outputDirectory', outputDirectory);
  return () => rm(releaseDirectory, { recursive: true });
}
