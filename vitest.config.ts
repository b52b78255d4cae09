import { fileURLToPath } from 'node:url';
import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('apps/mobile/', import.meta.url)) } },
  test: {
    setupFiles: ['test/support/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/core/**/*.test.ts'] } },
      { extends: true, test: { name: 'device', include: ['apps/mobile/src/**/*.test.ts'] } },
      {
        extends: true,
        // Nest needs decorator metadata, which SWC emits.
        plugins: [swc.vite({ tsconfigFile: 'apps/server/tsconfig.json' })],
        test: { name: 'server', include: ['{apps/server,dev,test}/**/*.test.ts'] },
      },
    ],
  },
});
