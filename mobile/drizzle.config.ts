import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: ['./src/db/entityTables.ts', './src/db/deviceTables.ts'],
  out: './src/db/migrations',
});
