import { describe, expect, test } from 'vitest';
import { doubtsAbout } from '../charts/doubts.js';
import { fileText } from './file-text.js';
import { readChartFile } from './read-chart-file.js';

const read = (text, answers) => readChartFile({ size: text.length, text }, answers);
const cellsIn = (text, answers) => {
  const reading = read(text, answers);
  return reading.rates?.cells.map(({ fat, col, rate }) => [fat, col, rate]) ?? reading;
};

const CLEAN = 'FAT/SNF,8.4,8.5\n3.9,37.35,37.6\n4.0,37.75,38\n';
const LIST = 'FAT,SNF,Rate\n3.9,8.4,37.35\n3.9,8.5,37.6\n4,8.4,37.75\n4,8.5,38\n';
const RATES = [
  [3.9, 8.4, 37.35],
  [3.9, 8.5, 37.6],
  [4, 8.4, 37.75],
  [4, 8.5, 38],
];

test.each([
  ['a clean grid', CLEAN],
  ['SNF down the side', 'SNF/FAT,3.9,4.0\n8.4,37.35,37.75\n8.5,37.6,38'],
  ['SNF down the side, under the usual corner', 'FAT/SNF,3.9,4.0\n8.4,37.35,37.75\n8.5,37.6,38'],
  ['steps in falling order', 'FAT/SNF,8.5,8.4\n4.0,38,37.75\n3.9,37.6,37.35'],
  ['an empty corner', ',8.4,8.5\n3.9,37.35,37.6\n4.0,37.75,38'],
  ['a zero in the corner', '0,8.4,8.5\n3.9,37.35,37.6\n4.0,37.75,38'],
  [
    'a grid away from the corner of the sheet',
    ',,,\n,,FAT,8.4,8.5\n,,3.9,37.35,37.6\n,,4,37.75,38',
  ],
  ['serial numbers', 'Sr,FAT,8.4,8.5\n1,3.9,37.35,37.6\n2,4.0,37.75,38'],
  ['a heading above the steps', 'FAT,SNF,\n,8.4,8.5\n3.9,37.35,37.6\n4.0,37.75,38'],
  ['a column of remarks', 'FAT,8.4,8.5,Remarks\n3.9,37.35,37.6,new\n4.0,37.75,38,'],
  ['semicolons and decimal commas', 'FAT;8,4;8,5\n3,9;37,35;37,6\n4,0;37,75;38'],
  ['quoted decimal commas', 'FAT,"8,4","8,5"\n"3,9","37,35","37,6"\n4,"37,75",38'],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['bars', CLEAN.replaceAll(',', ' | ')],
  ['aligned spaces', CLEAN.replaceAll(',', '   ')],
  ['mixed line ends', 'FAT,8.4,8.5\r\n3.9,37.35,37.6\r4.0,37.75,38\n'],
  [
    'titles and footnotes',
    `Rates from 01-01-2027\nSociety code,4512\n\n${CLEAN}\n1,Sour milk is refused\nPage,1`,
  ],
  ['a repeated header', 'FAT,8.4,8.5\n3.9,37.35,37.6\n\nFAT,8.4,8.5\n4.0,37.75,38'],
  ['columns continued below', 'FAT,8.4\n3.9,37.35\n4.0,37.75\nFAT,8.5\n3.9,37.6\n4.0,38'],
  ['a row of averages', `${CLEAN}Average,37.55,37.8`],
  ['Hindi', 'फैट/एसएनएफ,८.४,८.५\n३.९,३७.३५,३७.६\n४.०,३७.७५,३८'],
  ['currency and percent marks', 'Fat %,8.4%,8.5 %\n3.9%,₹ 37.35,Rs. 37.60\n4%,?37.75,38/-'],
  ['float noise', 'FAT,8.4000000000000004,8.5\n3.8999999999999999,37.349998,37.6\n4,37.75,38'],
  ['a list', 'fat,snf,rate\n3.9,8.4,37.35\n3.9,8.5,37.6\n4,8.4,37.75\n4,8.5,38'],
  [
    'a list in another order, with extras',
    'No,Price (Rs/L),SNF %,Note,FAT %\n1,37.35,8.4,,3.9\n2,37.6,8.5,as before,3.9\n3,37.75,8.4,,4\n4,38,8.5,,4',
  ],
  [
    'a list with Hindi headings',
    'वसा,एस.एन.एफ.,दर\n3.9,8.4,37.35\n3.9,8.5,37.6\n4,8.4,37.75\n4,8.5,38',
  ],
  [
    'a list with a derived CLR',
    'FAT,CLR,SNF,Rate\n3.9,28.9,8.4,37.35\n3.9,29.3,8.5,37.6\n4,28.8,8.4,37.75\n4,29.2,8.5,38',
  ],
  ['a list without headings', '8.4,37.35,3.9\n8.5,37.6,3.9\n8.4,37.75,4\n8.5,38,4'],
  [
    'a list that repeats a rate',
    'fat,snf,rate\n3.9,8.4,37.35\n3.9,8.5,37.6\n4,8.4,37.75\n4,8.5,38\n4,8.5,38.00',
  ],
  ['steps that name their axis', ',SNF 8.4,SNF 8.5\nFAT 3.9,37.35,37.6\nFAT 4.0,37.75,38'],
  ['a label beside the row heads', ',,SNF\n,,8.4,8.5\nFAT,3.9,37.35,37.6\n,4.0,37.75,38'],
  ['serial numbers beside an empty corner', 'Sr,,8.4,8.5\n1,3.9,37.35,37.6\n2,4.0,37.75,38'],
  ['row heads repeated on the right', 'FAT,8.4,8.5,FAT\n3.9,37.35,37.6,3.9\n4.0,37.75,38,4.0'],
  ['a title of labelled numbers', `FAT rate,650,SNF rate,280\nRoute,4,Centre,12\n${CLEAN}`],
  ['a title with a quoted word', `"Sagar" rate chart\n${CLEAN}`],
  ['a footnote of one word and a number', `${CLEAN}Bonus,2`],
  ['a footnote of terms', `${CLEAN}Min FAT,3.0,Min SNF,8.0`],
  ['a comment that reads like a total', CLEAN.replace('38', '38,average')],
  ['a comment that names a milk', CLEAN.replace('38', '38,same as buffalo')],
  ['a note that names a milk', CLEAN.replace('4.0', 'Note: buffalo milk is paid apart\n4.0')],
  ['spaces after currency marks', 'FAT / SNF 8.4 8.5\n3.9 Rs 37.35 Rs 37.6\n4.0 ₹ 37.75 ₹ 38'],
  [
    'columns continued under an empty corner',
    ',8.2,8.4\n3.9,,37.35\n4,,37.75\n\n,8.5,8.6\n3.9,37.6\n4,38',
  ],
  ['a list with a phone number below', `${LIST}Mobile,9876543210`],
  ['a list with numbered columns', LIST.replace('\n', '\n1,2,3\n')],
  ['a list with headings in two rows', LIST.replace('FAT,SNF,Rate', 'Quality,,Rate\nFAT,SNF,')],
  [
    'a list folded side by side',
    'FAT,SNF,Rate,,FAT,SNF,Rate\n3.9,8.4,37.35,,4,8.5,38\n3.9,8.5,37.6\n4,8.4,37.75',
  ],
  [
    'a list with a chart number',
    'Rate chart no,FAT,SNF,Rate/L\n7,3.9,8.4,37.35\n7,3.9,8.5,37.6\n7,4,8.4,37.75\n7,4,8.5,38',
  ],
  [
    'a title padded to the last column of the sheet',
    `${`Rates${','.repeat(16_383)}\n`.repeat(2)}${CLEAN}`,
  ],
])('%s gives the same rates', (_, text) => {
  expect(cellsIn(text)).toEqual(RATES);
});

test('the UTF-16 that Excel saves gives the same rates', () => {
  expect(cellsIn(fileText(Buffer.from(`\ufeff${CLEAN}`, 'utf16le')))).toEqual(RATES);
});

test.each(['', '0', '0.00', '-', '—'])('%j means no rate', (mark) => {
  expect(cellsIn(`FAT/SNF,8.4,8.5\n4.0,${mark},38`)).toEqual([[4, 8.5, 38]]);
});

test('LR is another name for CLR', () => {
  expect(read('FAT,LR,Rate\n4,27,35\n4,28,36').rates.mode).toBe('fat_clr');
});

test('FAT and rate alone pay the same at all 51 SNF steps', () => {
  const rates = read('fat,rate\n4.0,38').rates.cells.map((cell) => cell.rate);
  expect(rates).toEqual(Array(51).fill(38));
});

test.each([
  ['across', 'FAT,3.9,4.0\nRate,37,38'],
  ['across, continued below', 'FAT,3.8,3.9\nRate,-,37\n\nFAT,4.0\nRate,38'],
  ['side by side', 'FAT,Rate,FAT,Rate\n3.9,37,4.0,38'],
  ['under numbered columns', 'Sr,FAT,Rate\n1,2,3\n1,3.9,37\n2,4.0,38'],
])('FAT and rate alone may run %s', (_, text) => {
  expect(cellsIn(text)).toEqual(cellsIn('FAT,Rate\n3.9,37\n4.0,38'));
});

test.each([
  ['a dairy called Gayatri', `गायत्री डेयरी\n${CLEAN}`],
  ['M for the morning shift', 'Shift,FAT,Rate\nM,4.0,38'],
])('%s is not a milk type', (_, text) => {
  expect(read(text).milkType).toBeNull();
});

test('a very wide header over many short rows is read', () => {
  const text = `FAT/SNF${',8.5'.repeat(20_000)}\n${'4,38\n'.repeat(20_000)}`;
  expect(cellsIn(text)).toEqual([[4, 8.5, 38]]);
});

test('a lost point in the last rate of a FAT-only list is pointed out', () => {
  const { rates } = read('FAT,Rate\n3.8,36.5\n3.9,37.5\n4.0,385');
  expect(doubtsAbout(rates, rates.mode)[0]).toMatchObject({
    code: 'rate_far_above',
    cell: { fat: 4 },
  });
});

test('a FAT-only list in whole steps raises no doubt', () => {
  const { rates } = read('FAT,Rate\n3,24\n4,32\n5,40');
  expect(doubtsAbout(rates, rates.mode)).toEqual([]);
});

test('steps outside the allowed range are left out with a notice', () => {
  expect(read(`${CLEAN}1.5,20,21\n1.6,21,22`).notices).toEqual([
    { code: 'file_steps_left_out', details: { axis: 'FAT', text: '1.5–1.6' } },
  ]);
});

test('a rate with a third decimal is rounded with a notice', () => {
  expect(read('FAT/SNF,8.5\n4.0,37.125')).toMatchObject({
    rates: { cells: [{ rate: 37.13 }] },
    notices: [{ code: 'file_rates_rounded' }],
  });
});

describe('when both axes could be FAT', () => {
  const body = ',9.0,9.1\n7.0,60,61\n7.1,62,63';

  test('the corner decides', () => {
    expect(read(`SNF/FAT${body}`).rates.fatSteps).toEqual([9, 9.1]);
  });

  test('arrows in the corner decide', () => {
    expect(read(`SNF → FAT ↓${body}`).rates.fatSteps).toEqual([7, 7.1]);
  });

  test('an SNF past 11 does not turn a labelled chart round', () => {
    expect(read('FAT/SNF,9.0,11.5\n7.0,60,61\n7.1,62,63').rates.fatSteps).toEqual([7, 7.1]);
  });

  test('a corner that the values make unlikely is asked about', () => {
    expect(read('FAT/SNF,6,8,10\n8.5,45,60,75\n9,46,61,76').kind).toBe('which_is_fat');
  });

  test('each milk follows its own corner', () => {
    const text = `Cow\nFAT/SNF${body}\nBuffalo\nSNF/FAT${body}`;
    expect(read(text, { milk: 'buffalo' }).rates.fatSteps).toEqual([9, 9.1]);
  });

  test('without labels the owner is asked', () => {
    expect(read(body).kind).toBe('which_is_fat');
  });

  test('the answer decides', () => {
    expect(read(body, { fatPlace: 'first' }).rates.fatSteps).toEqual([7, 7.1]);
  });
});

describe.each([
  ['a type column', 'Type,FAT,SNF,Rate\nCow,4,8.5,38\nभैंस,5.5,9,55'],
  ['a rate column each', 'FAT,SNF,Cow rate,Buffalo rate\n4,8.5,38,\n5.5,9,,55'],
  ['a titled grid each', 'Cow milk\nFAT/SNF,8.5\n4,38\nBuffalo milk\nFAT/SNF,9\n5.5,55'],
  ['initials in a type column', 'Type,FAT,SNF,Rate\nC,4,8.5,38\nB,5.5,9,55'],
  ['their names under one Rate', 'FAT,SNF,Rate,\n,,Cow,Buffalo\n4,8.5,38,\n5.5,9,,55'],
  ['lists side by side', 'Cow,,,Buffalo\nFAT,SNF,Rate,FAT,SNF,Rate\n4,8.5,38,5.5,9,55'],
  [
    'grids side by side',
    'Cow,,,,Buffalo\nFAT/SNF,8.4,8.5,,FAT/SNF,9\n4,37,38,,5.5,55\n4.1,38,39,,,',
  ],
  ['a grid above a list', `Cow\n${CLEAN}Buffalo\nFAT,SNF,Rate\n5.5,9,55`],
  ['a list above a grid', `Cow\n${LIST}Buffalo\nFAT/SNF,9,9.1\n5.5,55,`],
  ['initials beside a grid', ',FAT,8.5,9\nC,4,38,39\nB,5.5,,55'],
  ['a column of chart names', 'Chart,FAT,SNF,Rate\nCow chart,4,8.5,38\nBuffalo chart,5.5,9,55'],
  ['a title after a merged type', 'Type,FAT,SNF,Rate\nCow,4,8.5,38\nBuffalo milk\n,5.5,9,55'],
])('two milk types with %s', (_, text) => {
  test('are not merged', () => {
    expect(read(text)).toEqual({ kind: 'which_milk', choices: ['cow', 'buffalo'] });
  });

  test('give the rates of the one chosen', () => {
    expect(cellsIn(text, { milk: 'buffalo' })).toEqual([[5.5, 9, 55]]);
  });
});

test.each([
  [
    'a letter in a rate',
    CLEAN.replace('37.75', '37.7S'),
    'file_bad_rate',
    { line: 3, text: '37.7S' },
  ],
  [
    'a negative rate',
    CLEAN.replace('38', '-38'),
    'file_rate_out_of_range',
    { line: 3, text: '-38' },
  ],
  [
    'a letter in the first row head',
    CLEAN.replace('3.9', '3.g'),
    'file_bad_step',
    { line: 2, text: '3.g' },
  ],
  [
    'a letter in the last row head',
    CLEAN.replace('4.0', '4.O'),
    'file_bad_step',
    { line: 3, text: '4.O' },
  ],
  [
    'a letter in a column head',
    CLEAN.replace('8.4', 'B.4'),
    'file_bad_step',
    { line: 1, text: 'B.4' },
  ],
  [
    'a row without a head',
    CLEAN.replace('4.0', ''),
    'file_missing_step',
    { line: 3, text: '37.75' },
  ],
  [
    'a rate past the last column',
    CLEAN.replace('38', '38,39'),
    'file_missing_step',
    { text: '39' },
  ],
  ['a step in hundredths', CLEAN.replace('3.9', '3.95'), 'file_step_too_fine', { text: '3.95' }],
  ['two rates for a cell', `${CLEAN}4.0,37.75,39`, 'file_two_rates', { line: 4, firstLine: 3 }],
  ['two rate columns', 'FAT,Old rate,New rate\n4,37,38', 'file_unclear_columns', { line: 1 }],
  ['a list without FAT', 'SNF,Rate\n8.4,37\n8.5,38', 'file_no_fat_column', { line: 1 }],
  ['a grid without its header', '3.9,37,38\n4.0,39,40', 'file_no_headings', { line: 1 }],
  ['FAT without its point', 'FAT/SNF,8.4,8.5\n39,37,38\n40,39,40', 'file_axes_out_of_range', {}],
  [
    'a hole between spaces',
    'FAT 8.4 8.5\n3.9 37.35 37.6\n4.0     38',
    'file_uneven_spaces',
    { line: 3 },
  ],
  ['an unclosed quote', `${CLEAN}"4.1,38,39\n4.2,39,40`, 'file_open_quote', { line: 4 }],
  [
    'a row head in words',
    `${CLEAN}FAT above 4,39,40`,
    'file_bad_step',
    { line: 4, text: 'FAT above 4' },
  ],
  ['a FAT in words', 'FAT,Rate\n3.9,37\nfour or more,38', 'file_bad_step', { line: 3 }],
  ['a rate in words', 'FAT,Rate\n3.9,37\n4,see note', 'file_bad_rate', { line: 3 }],
  ['a comma typed for a point', LIST.replace('37.75', '37,75'), 'file_missing_step', { line: 4 }],
  ['a row beside its list', `${LIST},,,,4.1,8.5,39`, 'file_missing_step', { line: 6, text: '39' }],
  ['a rate beside a new rate', 'FAT,Rate,New rate\n4,37,38', 'file_unclear_columns', { line: 1 }],
  ['FAT alone under a list with SNF', `${LIST}FAT,Rate\n4,39`, 'file_missing_step', { line: 7 }],
  [
    'SNF alone beside an unknown heading',
    'SNF,Pay\n8.4,37\n8.5,38',
    'file_no_fat_column',
    { line: 1 },
  ],
  [
    'a letter among decimal commas',
    'FAT;Rate\n3,9;37,35\n4,0;3B,25',
    'file_bad_rate',
    { text: '3B,25' },
  ],
  ['a list on its side', 'FAT,3.9,4.0\nSNF,8.5,8.5\nRate,37,38', 'file_no_headings', { line: 1 }],
  [
    'whole rupees without a head',
    'FAT,26,27\n3.9,37,38\n\n,39,40\n4.1,41,42',
    'file_missing_step',
    { line: 4 },
  ],
  [
    'a column head in words',
    'FAT,8.4,8.5,Higher SNF\n4,37,38,39',
    'file_bad_step',
    { text: 'Higher SNF' },
  ],
])('%s is refused with its place', (_, text, code, details) => {
  expect(read(text).problem).toMatchObject({ code, details });
});

test.each([
  ['an empty file', ' \n,,,\n', 'file_empty'],
  ['a workbook', 'PK\x03\x04xl/workbook.xml', 'file_is_workbook'],
  ['an old workbook', fileText(Buffer.from('d0cf11e0a1b11ae1', 'hex')), 'file_is_workbook'],
  ['a table of readings', 'FAT,CLR,SNF\n4,27,8.2\n4,28,8.5', 'file_has_no_chart'],
  ['a letter', 'Dear members, the rates will change soon.', 'file_has_no_chart'],
])('%s is refused by name', (_, text, code) => {
  expect(read(text).problem.code).toBe(code);
});

test('a file past 2 MB is refused unread', () => {
  expect(readChartFile({ size: 2 * 1024 * 1024 + 1, text: '' }).problem.code).toBe(
    'file_too_large',
  );
});
