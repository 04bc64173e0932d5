import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 180_000, hookTimeout: 180_000, expect: { poll: { timeout: 20_000 } } };

export default defineConfig({
  test: {
    // These tests often wait, so three suit even two cores. More could use up PostgreSQL's hundred connections.
    maxWorkers: 3,
    projects: [
      { test: { name: 'rules', include: ['rules/**/*.test.ts'], isolate: false, ...patient } },
      {
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          globalSetup: 'support/template-database.ts',
          // Each file has its own database and server, so loading the modules again would only cost time.
          isolate: false,
          ...patient,
        },
      },
      { test: { name: 'release', include: ['release/**/*.test.ts'], ...patient, testTimeout: 400_000 } },
    ],
  },
});
