import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './services/database/schema',
  out: './services/database/migrations',
});
