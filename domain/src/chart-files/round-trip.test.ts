import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BETWEEN_STEPS_RULES,
  CHART_MILK_TYPES,
  chartSchema,
  NO_FORMULA,
  NO_GRID,
  tidyGrid,
} from '../charts/chart.js';
import { describeProblem } from '../problems/problem.js';
import { nameField } from '../validation/fields.js';
import { fileText } from './file-text.js';
import { readChartFile } from './read-chart-file.js';
import { writeChartFile } from './write-chart-file.js';

const SEEDED = { seed: 20270107, numRuns: 1000 };
const read = (text, answers) => readChartFile({ size: text.length, text }, answers);

const decimal = (min, max, scale) => fc.integer({ min, max }).map((value) => value / scale);
const steps = (min, max) => fc.uniqueArray(decimal(min, max, 10), { minLength: 1, maxLength: 6 });

const grid = (mode, colSteps) =>
  fc
    .tuple(steps(20, 130), colSteps, fc.infiniteStream(fc.option(decimal(1, 99999, 100))))
    .map(([fatSteps, colSteps, rates]) => {
      const cells = fatSteps.flatMap((fat) =>
        colSteps.map((col) => ({ fat, col, rate: rates.next().value })),
      );
      return {
        mode,
        ...NO_FORMULA,
        ...tidyGrid({ fatSteps, colSteps, cells: cells.filter((cell) => cell.rate) }),
      };
    })
    .filter(({ cells }) => cells.length > 0);

const factor = decimal(-9990000, 9990000, 10000);
const formula = fc
  .record({ baseRate: factor, fatFactor: factor, snfFactor: factor })
  .map((factors) => ({ mode: 'formula', ...factors, ...NO_GRID }));

const anyName = fc
  .oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('=1+1', "'=x", '007', 'FAT/SNF', '1 2 3 4', '1;2;3', 'गाय, "नया"', 'Total'),
  )
  .filter((name) => nameField().isValidSync(name))
  .map((name) => nameField().cast(name));

const anyChart = fc.record({
  name: anyName,
  milkType: fc.constantFrom(...CHART_MILK_TYPES),
  betweenSteps: fc.constantFrom(...BETWEEN_STEPS_RULES),
  rates: fc.oneof(grid('fat_snf', steps(60, 110)), grid('fat_clr', steps(150, 450)), formula),
});

test('any chart survives export and import unchanged', () => {
  const survives = fc.property(anyChart, (chart) => {
    const saved = Buffer.from(writeChartFile({ ...chart, ...chart.rates }));
    expect(read(fileText(saved))).toMatchObject({ ...chart });
  });
  fc.assert(survives, SEEDED);
});

test('any bytes give a valid chart, a question or a named refusal', () => {
  const word = fc.constantFrom(
    'FAT',
    'SNF',
    'FAT/CLR',
    'rate',
    'cow',
    'buffalo',
    '4.0',
    '4.1',
    '8.5',
    '28',
    '38.25',
    '0',
    '',
    '-',
    '"',
    'x',
  );
  const nearlyChart = fc
    .array(fc.array(word, { maxLength: 4 }))
    .map((rows) => Buffer.from(rows.join('\n')));

  const isAnswered = fc.property(fc.oneof(fc.uint8Array(), nearlyChart), (bytes) => {
    const reading = read(fileText(bytes), { fatPlace: 'first' });
    if (reading.kind === 'refused')
      expect(describeProblem(reading.problem)).not.toContain('undefined');
    else if (reading.kind === 'chart') {
      const chart = { id: crypto.randomUUID(), name: 'Read', milkType: 'any', ...reading.rates };
      expect(chartSchema.isValidSync(chart)).toBe(true);
    } else expect(reading.choices.length).toBeGreaterThan(1);
  });
  fc.assert(isAnswered, { ...SEEDED, numRuns: 5000 });
});

test('a name that starts like a formula is exported as text', () => {
  const chart = {
    name: '=SUM(A1)',
    milkType: 'cow',
    betweenSteps: 'exact',
    mode: 'formula',
    baseRate: 1,
    fatFactor: 2,
    snfFactor: 3,
  };
  expect(writeChartFile(chart)).toContain("Name,'=SUM(A1)");
});
