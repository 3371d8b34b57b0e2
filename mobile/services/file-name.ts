/** A user's text as a file name that every system accepts. */
export function fileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['dohani'];
  return `${[...words.join('-')].slice(0, 60).join('')}.${extension}`;
}
