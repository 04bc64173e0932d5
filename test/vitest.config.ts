import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 180_000, hookTimeout: 180_000, expect: { poll: { timeout: 20_000 } } };

export default defineConfig({
  test: {
    // Each worker must warm up the server's code, and takes up to a third of PostgreSQL's hundred connections.
    maxWorkers: 2,
    projects: [
      { test: { name: 'rules', include: ['rules/**/*.test.ts'], isolate: false, ...patient } },
      {
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          globalSetup: 'support/template-database.ts',
          // Each file starts with an empty database, so loading the modules again would only cost time.
          isolate: false,
          execArgv: ['--max-semi-space-size=64'],
          ...patient,
        },
      },
      { test: { name: 'release', include: ['release/**/*.test.ts'], ...patient, testTimeout: 400_000 } },
    ],
  },
});
