const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  chartFileBytes: 2 * MEGABYTE,
  logoBytes: MEGABYTE,
  requestBodyBytes: 2 * MEGABYTE,
  writesPerPush: 500,
  linesPerSale: 100,
  nameLength: 200,
  noteLength: 500,
} as const;
