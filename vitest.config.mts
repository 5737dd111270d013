import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,server,dev,test,config}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    coverage: { include: ['src/{domain,telemetry,services}/**/*.ts', 'server/**/*.ts'] },
  },
});
