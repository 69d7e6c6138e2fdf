import { defineConfig } from 'vitest/config';

/** Slow suites and those with more prerequisites. Their files end in `.<suite>.test.ts`. */
const SEPARATE_SUITES = ['corpus', 'durability', 'browser', 'webkit', 'sandbox', 'redis'];

export default defineConfig({
  test: {
    // The default reserves one core, which leaves a two-core machine with a single worker.
    maxWorkers: '100%',
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 60_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          isolate: false,
          setupFiles: ['./vitest.setup.ts'],
          include: ['{apps,packages}/*/test/**/*.test.ts'],
          exclude: SEPARATE_SUITES.map((suite) => `**/*.${suite}.test.ts`),
        },
      },
      ...SEPARATE_SUITES.map((suite) => ({
        extends: true as const,
        test: { name: suite, include: [`{apps,packages}/*/test/**/*.${suite}.test.ts`] },
      })),
    ],
  },
});
