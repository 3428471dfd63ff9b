import { loadEnv } from 'vite';
import { defineConfig } from 'vitest/config';

const SYSTEM_TESTS = 'src/**/*.system.test.ts';

// `--mode system` selects the tests that need system programs such as rclone or vdirsyncer.
export default defineConfig(({ mode }) => {
  Object.assign(process.env, loadEnv(mode, import.meta.dirname, 'DATABASE_URL'));
  return {
    test: {
      include: mode === 'system' ? [SYSTEM_TESTS] : ['{src,dev}/**/*.test.ts'],
      exclude: mode === 'system' ? [] : [SYSTEM_TESTS],
      globalSetup: './test/globalSetup.ts',
      // Each worker holds up to 15 connections, and PostgreSQL allows 100 by default.
      maxWorkers: 4,
      // A forked parser process inherits these, and loads its .ts files without Vite.
      execArgv: ['--import', 'tsx'],
      testTimeout: 60_000,
      hookTimeout: 120_000,
      expect: { poll: { timeout: 15_000 } },
    },
  };
});
