import { aChart } from '@/test/builders';
import { keys, open, shown, tap } from '@/test/user';

const GRID = 'FAT/SNF,8.4,8.5\n3.9,37.35,37.60\n4.0,37.75,38.00';

async function importing(text, dairy = {}, taps = ['Import a rate chart', 'Choose file']) {
  const phone = await open(dairy);
  phone.files.pickChart.mockResolvedValue({ name: 'january.csv', size: text.length, text });
  await tap(...taps);
  return phone.api;
}

test('the preview shows the count and the ranges', async () => {
  await importing(GRID);

  expect(shown('4 rates · FAT 3.9–4.0 · SNF 8.4–8.5')).toBeOnTheScreen();
});

test('a file that names no milk type is not imported until one is chosen', async () => {
  const api = await importing(GRID);
  await tap('Import 4 rates');

  expect(api.all('charts')).toEqual([]);
});

test('a type’s first chart becomes its default, with no start', async () => {
  const api = await importing(GRID);
  await tap('Cow', 'Import 4 rates');

  expect(api.all('charts')).toMatchObject([
    { name: 'january', milkType: 'cow', isDefault: true, startDate: null },
  ]);
});

test('a later chart starts with this shift', async () => {
  const api = await importing(GRID, { charts: [aChart()] });
  await tap('Cow', 'Import 4 rates');

  expect(api.all('charts').at(-1)).toMatchObject({ startDate: '2027-01-07', startShift: 'AM' });
});

test('a doubtful rate can be corrected in the preview', async () => {
  const api = await importing(GRID.replace('37.60', '3.76'));
  await tap(/^Line 2: 3.76 at FAT 3.9, SNF 8.5 is far below/);
  await keys('37.6');
  await tap('Done', 'Cow', 'Import 4 rates');

  expect(api.all('charts')[0].cells).toContainEqual({ fat: 3.9, col: 8.5, rate: 37.6 });
});

test('wide steps ask for the between-steps rule', async () => {
  const api = await importing('FAT/CLR,27,28\n4.0,37,38');
  await tap('Cow', 'Nearest step', 'Import 2 rates');

  expect(api.all('charts')).toMatchObject([{ betweenSteps: 'nearest' }]);
});

test('a list of two milk types asks which to take', async () => {
  const api = await importing('Type,FAT,SNF,Rate\ncow,4,8.5,38\nbuffalo,5.5,9,55');
  await tap('Buffalo', 'Import 1 rate');

  expect(api.all('charts')).toMatchObject([{ milkType: 'buffalo', cells: [{ rate: 55 }] }]);
});

test('axes that could be either way round are asked about', async () => {
  await importing(',9.0,9.1\n7.0,60,61\n7.1,62,63');
  await tap(/^7.0–7.1/);

  expect(shown(/FAT 7.0–7.1 · SNF 9.0–9.1/)).toBeOnTheScreen();
});

test('a refusal names the line and the text, in Hindi too', async () => {
  await importing(GRID.replace('37.75', '37.7S'), { settings: { language: 'hi' } }, [
    'रेट चार्ट इंपोर्ट करें',
    'फाइल चुनें',
  ]);

  expect(shown(/^लाइन 3: “37.7S” रेट नहीं है/)).toBeOnTheScreen();
});
