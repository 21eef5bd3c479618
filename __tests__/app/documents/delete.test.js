import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildSampleAnalysis} from '../../../dev/sampleAnalyses';
import {
  pressButton,
  readStoredAnalyses,
  setAppState,
} from '../../support/renderApp';
import {
  deleteOpenResult,
  openPaymentReminder,
  openResult,
  saveReminder,
} from './support';

const PDF_PATH = 'pdfs/invoice.pdf';

function openScannedInvoice() {
  return openResult(
    {...buildSampleAnalysis('invoice'), sourceType: 'scan', pdfPath: PDF_PATH},
    {
      configureServices: ({fileSystem}) =>
        fileSystem.writePdf(PDF_PATH, 'JVBERi0='),
    },
  );
}

describe('acceptance check 9: delete', () => {
  it('removes the row and cancels the pending notification', async () => {
    const {device, services} = await openPaymentReminder();
    await saveReminder();

    await deleteOpenResult();
    await pressButton('History');

    expect(screen.getByText(/No analyses yet/)).toBeOnTheScreen();
    expect(await readStoredAnalyses(services)).toEqual([]);
    expect(device.getState().notifications).toEqual([]);
  });
});

it('names the pending reminder in the confirmation', async () => {
  await openPaymentReminder();
  await saveReminder();

  await pressButton('Delete');

  expect(
    screen.getByText(
      'Your reminder on Sunday 17 January at 09:00 will be cancelled.',
    ),
  ).toBeOnTheScreen();
});

it('keeps the record on Cancel', async () => {
  const {services} = await openPaymentReminder();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(await readStoredAnalyses(services)).toHaveLength(1);
});

it('shows no error while the deleted Result closes', async () => {
  await openPaymentReminder();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await deleteOpenResult();

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    'This analysis is no longer here',
  );
});

it('explains a Result that was deleted from a screen above it', async () => {
  await openPaymentReminder();
  await pressButton('Mahnung');
  await pressButton('Open glossary');
  await pressButton('Mahnung');
  await deleteOpenResult();

  await pressButton('Back');

  expect(screen.getByText('This analysis is no longer here')).toBeOnTheScreen();
});

it('deletes the PDF with its record', async () => {
  const {services} = await openScannedInvoice();

  await deleteOpenResult();

  expect(await services.fileSystem.listPdfs()).toEqual([]);
});

it('reports a PDF that could not be deleted', async () => {
  const {services} = await openScannedInvoice();
  jest
    .spyOn(services.fileSystem, 'deletePdf')
    .mockRejectedValue(new Error('EACCES'));

  await deleteOpenResult();

  expect(screen.getByText(/its PDF could not be removed/)).toBeOnTheScreen();
});

describe('when storage refuses the deletion', () => {
  async function failDeletion() {
    const app = await openScannedInvoice();
    await saveReminder();
    app.device.setState({isStorageFull: true});
    await deleteOpenResult();
    return app;
  }

  it('shows an error', async () => {
    await failDeletion();

    expect(
      screen.getByText(/The analysis could not be deleted/),
    ).toBeOnTheScreen();
  });

  it('keeps the record, its PDF and its reminder after storage recovers', async () => {
    const {device, services} = await failDeletion();

    device.setState({isStorageFull: false});
    await setAppState('active');

    expect(await readStoredAnalyses(services)).toHaveLength(1);
    expect(await services.fileSystem.listPdfs()).toMatchObject([
      {pdfPath: PDF_PATH},
    ]);
    expect(device.getState().notifications).toHaveLength(1);
  });
});
