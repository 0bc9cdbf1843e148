import { defineConfig } from 'vitest/config';

function defineSuite(name: string, timeoutMs: number) {
  return {
    test: {
      name,
      include: [`tests/${name}/**/*.test.ts`],
      testTimeout: timeoutMs,
      hookTimeout: timeoutMs,
    },
  };
}

export default defineConfig({
  test: {
    projects: [
      defineSuite('unit', 60_000),
      defineSuite('integration', 120_000),
      defineSuite('recordings', 900_000),
    ],
  },
});
