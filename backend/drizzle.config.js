import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './db/schema/*.js',
  out: './db/migrations',
  casing: 'snake_case',
});
