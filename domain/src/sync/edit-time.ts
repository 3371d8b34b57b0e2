/** The `updatedAt` for an edit: now, but always after the version it replaces, so that it wins. */
export function editTime(now: Date, replaced?: { updatedAt: string } | null): string {
  const earliest = replaced ? Date.parse(replaced.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliest)).toISOString();
}
