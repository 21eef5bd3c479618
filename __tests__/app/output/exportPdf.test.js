import {screen} from '@testing-library/react-native';
import {advanceTime, pressButton} from '../../support/renderApp';
import {openStoredResult} from './support';

const PRINT_DURATION_MS = 5000;

let device;
let services;

beforeEach(async () => {
  ({device, services} = await openStoredResult('payment-reminder'));
});

it('prints the result', async () => {
  await pressButton('Export PDF');

  expect(device.getState().printedPages).toMatchObject([
    {html: expect.stringContaining('€148.20')},
  ]);
});

it('shares the PDF under an ASCII name', async () => {
  await pressButton('Export PDF');

  expect(device.getState().sharedItems).toMatchObject([
    {fileName: 'Klarvo-2027-01-10-your-electricity-bill-is-overdue.pdf'},
  ]);
});

it('deletes the temporary file after sharing', async () => {
  await pressButton('Export PDF');

  const [{uri}] = device.getState().sharedItems;
  await expect(services.fileSystem.readBase64(uri)).rejects.toThrow('ENOENT');
});

describe('while printing', () => {
  beforeEach(async () => {
    const {printPdf} = services.pdfPrinter;
    jest
      .spyOn(services.pdfPrinter, 'printPdf')
      .mockImplementation(async page => {
        await new Promise(resolve => setTimeout(resolve, PRINT_DURATION_MS));
        return printPdf(page);
      });
    await pressButton('Export PDF');
  });

  it('marks the button as busy', () => {
    expect(screen.getByRole('button', {name: 'Export PDF'})).toBeBusy();
  });

  it('ignores a second press', async () => {
    await pressButton('Export PDF');
    await advanceTime(PRINT_DURATION_MS);

    expect(device.getState().sharedItems).toHaveLength(1);
  });

  it('discards the PDF when the user leaves', async () => {
    await pressButton('Back');
    await advanceTime(PRINT_DURATION_MS);

    expect(device.getState().sharedItems).toEqual([]);
    expect(services.fileSystem.listTemporaryFiles()).toEqual([]);
  });
});

describe('when printing fails', () => {
  beforeEach(async () => {
    jest
      .spyOn(services.pdfPrinter, 'printPdf')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Export PDF');
  });

  it('shows an error', () => {
    expect(screen.getByText(/The PDF could not be created/)).toBeOnTheScreen();
  });

  it('allows another attempt', async () => {
    await pressButton('Export PDF');

    expect(device.getState().sharedItems).toHaveLength(1);
  });
});

describe('when sharing fails', () => {
  beforeEach(async () => {
    jest
      .spyOn(services.sharing, 'sharePdf')
      .mockRejectedValue(new Error('no activity'));
    await pressButton('Export PDF');
  });

  it('shows an error', () => {
    expect(screen.getByText(/Sharing did not work/)).toBeOnTheScreen();
  });

  it('deletes the temporary file', () => {
    expect(services.fileSystem.listTemporaryFiles()).toEqual([]);
  });
});
