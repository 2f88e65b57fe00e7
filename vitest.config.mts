import { defineConfig } from 'vitest/config';

export default defineConfig({
  plugins: [
    {
      // Equivalent of babel-plugin-inline-import, which loads the SQLite migrations in the app.
      name: 'import-sql-as-text',
      transform: (source, path) =>
        path.endsWith('.sql') ? `export default ${JSON.stringify(source)};` : null,
    },
  ],
  test: {
    // Tests that load React Native are named *.test.tsx and run in Jest.
    include: ['{core,server,mobile,dev}/**/__tests__/**/*.test.ts'],
    // No test mocks a module, so files can share the modules that their worker has loaded.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
