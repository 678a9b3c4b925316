import { render, screen } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';

import { getPageLayout } from '@/models/ticket/pageLayout';

import { createNativePrinter } from './createNativePrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const printer = createNativePrinter();
const html = '<p>Ticket</p>';
const document = { html, layout: getPageLayout('GB') };
const margins = { top: 40, right: 40, bottom: 40, left: 40 };

afterEach(() => jest.resetAllMocks());

test.each([
  ['US', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('printDocument in region %s uses a %d×%d page', async (regionCode, width, height) => {
  await printer.printDocument({ html, layout: getPageLayout(regionCode) });
  expect(printAsync).toHaveBeenCalledWith({ html, width, height, margins });
});

test('closing the iOS print dialog is not an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.printDocument(document)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  printAsync.mockRejectedValue(error);
  await expect(printer.printDocument(document)).rejects.toBe(error);
});

test("createPdfFile ignores the phone's text size and returns the file URI", async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/a.pdf' });
  expect(await printer.createPdfFile(document)).toBe('file:///cache/a.pdf');
  const expectedOptions = { html, width: 595, height: 842, margins, textZoom: 100 };
  expect(printToFileAsync).toHaveBeenCalledWith(expectedOptions);
});

test('PagePreview shows the HTML with scripts disabled', () => {
  render(<printer.PagePreview document={document} accessibilityLabel="Preview" />);
  const expectedProps = { source: { html }, javaScriptEnabled: false };
  expect(screen.getByLabelText('Preview').props).toMatchObject(expectedProps);
});
