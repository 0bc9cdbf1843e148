import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

function defineSuite(
  name: string,
  timeoutMs: number,
  options?: TestProjectInlineConfiguration['test'],
) {
  return {
    test: {
      name,
      include: [`tests/${name}/**/*.test.ts`],
      testTimeout: timeoutMs,
      hookTimeout: timeoutMs,
      ...options,
    },
  };
}

export default defineConfig({
  test: {
    projects: [
      defineSuite('unit', 60_000),
      defineSuite('integration', 120_000),
      defineSuite('recordings', 900_000),
      defineSuite('faults', 300_000, {
        globalSetup: 'tests/faults/support/buildServer.ts',
        // Two files at a time, after the other suites, stay within PostgreSQL's 100 connections.
        maxWorkers: 2,
        sequence: { groupOrder: 1 },
      }),
    ],
  },
});
