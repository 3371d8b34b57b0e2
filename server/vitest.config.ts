import { defineConfig } from 'vitest/config';

export default defineConfig({
  // India's zone is where a careless DATE comes back as the day before.
  test: { env: { TZ: 'Asia/Kolkata' }, testTimeout: 120_000, hookTimeout: 120_000 },
});
