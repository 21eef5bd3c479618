import {parseReply} from '../analysisRecord';
import {getDisclaimer} from '../disclaimers';
import {listUsableTerms} from '../glossaryMatching';
import {describeCategory} from '../labels';
import {buildLinks} from '../links';
import {buildField, buildLink, buildParagraph, buildSection} from './blocks';
import {
  buildLandmarkSections,
  buildNatureSections,
  buildQuizSections,
  buildUnknownSections,
  buildWineSections,
} from './categorySections';
import {buildCautionSection} from './cautions';
import {buildDocumentSections} from './documentSections';
import {buildMedicineSections} from './medicineSections';
import {buildParcelSections} from './parcelSections';

const SECTION_BUILDER_BY_CATEGORY = {
  document: buildDocumentSections,
  parcel: buildParcelSections,
  medicine: buildMedicineSections,
  landmark: buildLandmarkSections,
  wine: buildWineSections,
  quiz: buildQuizSections,
  nature: buildNatureSections,
  unknown: buildUnknownSections,
};

function buildGlossarySection({reply, translate}) {
  return buildSection(
    translate('resultGlossary.title'),
    listUsableTerms(reply.glossaryTerms).map(({term, definition}) =>
      buildField({label: term, value: definition, variant: 'definition'}),
    ),
  );
}

function describeSender({sender}, translate) {
  if (!sender?.trim()) {
    return null;
  }
  const label = translate('resultText.sender');
  return translate('resultText.field', {label, value: sender});
}

/**
 * The one source of what read-aloud, copy, share and PDF export say about
 * `analysis`. `translate` and `formatters` must be in `analysis.language`.
 * A section is `{title, blocks}`; blocks.js defines the blocks. `title` of a
 * section, `senderLine` and `disclaimer` may be null.
 */
export function buildResultText(analysis, {now, translate, formatters}) {
  const {category, language, title, summary, createdAt} = analysis;
  const reply = parseReply(analysis);
  const context = {analysis, reply, now, translate, formatters};
  return {
    language,
    category,
    title,
    categoryLabel: describeCategory(reply.details, translate),
    senderLine: describeSender(reply.details, translate),
    sections: [
      buildCautionSection(context),
      buildSection(null, [buildParagraph(summary, 'summary')]),
      ...SECTION_BUILDER_BY_CATEGORY[category](context),
      buildGlossarySection(context),
      buildSection(
        translate('resultText.links'),
        buildLinks(analysis, translate).map(buildLink),
      ),
    ].filter(Boolean),
    disclaimer: getDisclaimer(category, translate),
    attribution: translate('resultText.createdWith', {
      date: formatters.formatDate(createdAt, 'long'),
    }),
  };
}
