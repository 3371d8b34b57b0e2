export const TINTS = {
  good: 'bg-good-tint',
  caution: 'bg-caution-tint',
  bad: 'bg-bad-tint',
  plum: 'bg-plum-tint',
  muted: 'bg-field',
} as const;

export type Tone = keyof typeof TINTS;
