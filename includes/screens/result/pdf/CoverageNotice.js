import {useTranslation} from 'react-i18next';
import Notice from '../../../components/Notice';
import {useResult} from '../useResult';

/** Says which parts of the input the explanation does not cover. */
export default function CoverageNotice() {
  const {t} = useTranslation();
  const {pageCount, analyzedPageCount, isTextTruncated} = useResult().analysis;

  return (
    <>
      {pageCount > analyzedPageCount && (
        <Notice
          tone="warning"
          message={t('pdfCoverage.pagesRead', {
            firstPage: 1,
            lastPage: analyzedPageCount,
            pageCount,
          })}
        />
      )}
      {isTextTruncated && (
        <Notice tone="warning" message={t('pdfCoverage.textTruncated')} />
      )}
    </>
  );
}
