import {getUncertaintyWarning} from '../confidence';
import {getNeverEatWarning} from '../nature/natureWording';
import {buildNotice, buildSection} from './blocks';

/** Returns "Please compare with the `medium`" for an unverified value, else null. */
export function describeComparison(verification, medium, translate) {
  return verification?.status === 'unverified'
    ? translate('verification.unverified', {context: medium})
    : null;
}

export function buildVerificationNotice({isVerificationAvailable}, translate) {
  return isVerificationAvailable
    ? null
    : buildNotice('warning', [translate('verification.unavailable')]);
}

function buildCoverageNotice(analysis, translate) {
  const {pageCount, analyzedPageCount, isTextTruncated} = analysis;
  return buildNotice('warning', [
    pageCount > analyzedPageCount &&
      translate('pdfCoverage.pagesRead', {
        firstPage: 1,
        lastPage: analyzedPageCount,
        pageCount,
      }),
    isTextTruncated && translate('pdfCoverage.textTruncated'),
  ]);
}

function buildTitledNotice(tone, warning) {
  return warning && buildNotice(tone, [warning.message], warning.title);
}

/** The cautions that apply to the whole result, and so precede its summary. */
export function buildCautionSection({analysis, reply, translate}) {
  return buildSection(null, [
    buildCoverageNotice(analysis, translate),
    buildTitledNotice('danger', getNeverEatWarning(reply.details, translate)),
    buildTitledNotice('warning', getUncertaintyWarning(reply, translate)),
  ]);
}
