import { printAsync, printToFileAsync } from 'expo-print';
import { phoneDocuments } from './documents';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const nativeError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/bill.pdf' });
});

test('closing the print dialog is not a failure', async () => {
  printAsync.mockRejectedValue(nativeError('ERR_PRINT_INCOMPLETE'));

  await expect(phoneDocuments.print('<p>Bill</p>')).resolves.toBeUndefined();
});

test('a failed print job is reported', async () => {
  printAsync.mockRejectedValue(nativeError('ERR_PRINTING_JOB_FAILED'));

  await expect(phoneDocuments.print('<p>Bill</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
