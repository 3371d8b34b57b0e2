import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  describeProblem,
  doubtsAbout,
  formatRange,
  LIMITS,
  readChartFile,
  writeChartFile,
  type ChartFile,
} from '@dohani/domain';
import { fileText } from '@dohani/domain/file-text';

const USAGE = 'Usage: npm run -s chart -- FILE [--milk TYPE] [--fat first|second]';

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

function load(file: string): ChartFile {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) fail(`There is no file at ${file}.`);
  const { size } = stats;
  return { size, text: size > LIMITS.chartFileBytes ? '' : fileText(readFileSync(file)) };
}

function readArguments() {
  try {
    return parseArgs({
      options: { milk: { type: 'string' }, fat: { type: 'string' } },
      allowPositionals: true,
    });
  } catch {
    return fail(USAGE);
  }
}

const { values, positionals } = readArguments();
const milk = values.milk?.toLowerCase();
const fatPlace = (['first', 'second'] as const).find((place) => place === values.fat);
if (positionals.length > 1 || fatPlace !== values.fat) fail(USAGE);

const file = path.resolve(process.env.INIT_CWD ?? '.', positionals[0] ?? fail(USAGE));
const reading = readChartFile(load(file), { milk, fatPlace });

if (reading.kind === 'refused') fail(describeProblem(reading.problem));
if (reading.kind === 'which_milk') {
  fail(
    `The file holds several milk types. Add --milk with one of: "${reading.choices.join('", "')}".`,
  );
}
if (reading.kind === 'which_is_fat') {
  fail(
    `Either axis could be FAT. Add --fat first for ${formatRange(reading.first)}, or --fat second for ${formatRange(reading.second)}.`,
  );
}

const { rates, notices } = reading;
const doubts = rates.mode === 'formula' ? [] : doubtsAbout(rates, rates.mode);
for (const notice of [...notices, ...doubts]) console.error(describeProblem(notice));

process.stdout.write(
  writeChartFile({
    ...rates,
    name: reading.name ?? path.parse(file).name,
    milkType: reading.milkType ?? 'any',
    betweenSteps: reading.betweenSteps ?? 'exact',
  }),
);
