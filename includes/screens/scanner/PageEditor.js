import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import Notice from '../../components/Notice';
import ScreenFooter from '../../components/ScreenFooter';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {MAX_PDF_PAGE_COUNT} from '../../domain/pdfFiles';
import PageGrid from './PageGrid';
import PageSheet from './PageSheet';

/** `session` comes from `useScanSession` and has at least one page. */
export default function PageEditor({session}) {
  const {t} = useTranslation();
  const {pageUris, status} = session;
  // Separate states, so that a closing sheet keeps its content.
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [sheetName, setSheetName] = useState(null);
  const pageNumber = selectedIndex + 1;
  const excessPageCount = pageUris.length - MAX_PDF_PAGE_COUNT;
  // With large text, a notice in the footer would leave no room for the pages.
  const isNoticeInGrid = useWindowConstraints().isExtraNarrow;
  const limitNotice = excessPageCount > 0 && (
    <Notice
      tone="warning"
      message={t('scanner.tooManyPages', {
        count: excessPageCount,
        maxPageCount: MAX_PDF_PAGE_COUNT,
      })}
    />
  );

  function openSheet(name, pageIndex) {
    setSelectedIndex(pageIndex);
    setSheetName(name);
  }

  function deleteSelectedPage() {
    // A second tap on the closing sheet would delete the next page.
    if (sheetName === 'delete') {
      setSheetName(null);
      session.deletePage(pageUris[selectedIndex]);
    }
  }

  return (
    <>
      <PageGrid
        header={isNoticeInGrid && limitNotice}
        pageUris={pageUris}
        disabled={status !== 'editing'}
        onAdd={session.scanPages}
        onMove={session.movePage}
        onOpen={pageIndex => openSheet('view', pageIndex)}
        onDelete={pageIndex => openSheet('delete', pageIndex)}
      />
      <ScreenFooter>
        {!isNoticeInGrid && limitNotice}
        <Button
          label={t(status === 'saving' ? 'scanner.saving' : 'scanner.done')}
          isBusy={status === 'saving'}
          disabled={status === 'scanning' || excessPageCount > 0}
          onPress={session.finishScan}
        />
      </ScreenFooter>
      <PageSheet
        isOpen={sheetName === 'view'}
        uri={pageUris[selectedIndex]}
        pageNumber={pageNumber}
        pageCount={pageUris.length}
        onClose={() => setSheetName(null)}
      />
      <ConfirmationSheet
        isOpen={sheetName === 'delete'}
        title={t('scanner.deleteTitle', {pageNumber})}
        message={t('scanner.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteSelectedPage}
        onClose={() => setSheetName(null)}
      />
    </>
  );
}
