import {getConfidenceLabel} from '../confidence';
import {describeGrapes, describeVintage} from '../wine/wineWording';
import {buildField, buildList, buildParagraph, buildSection} from './blocks';

// The sections of the categories that have no verified values.

export function buildLandmarkSections({reply: {details}, translate}) {
  return [
    buildSection(
      null,
      ['name', 'location', 'constructionPeriod'].map(key =>
        buildField({label: translate(`landmark.${key}`), value: details[key]}),
      ),
    ),
    buildSection(translate('landmark.history'), [
      buildParagraph(details.history),
    ]),
  ];
}

function buildWineField({label, value, note}) {
  return value
    ? buildField({label, value, notes: [note]})
    : buildField({label, value: note});
}

export function buildWineSections({reply: {details}, translate}) {
  return [
    buildSection(null, [
      buildField({label: translate('category.wine'), value: details.name}),
      buildField({
        label: translate('resultText.origin'),
        value: details.origin,
      }),
      buildWineField(describeGrapes(details, translate)),
      buildWineField(describeVintage(details, translate)),
    ]),
    buildSection(translate('wine.flavorProfile'), [
      buildParagraph(details.flavorProfile),
    ]),
    buildSection(translate('wine.pairings'), [buildList(details.pairings)]),
  ];
}

export function buildQuizSections({reply, translate}) {
  const {question, answer, explanation} = reply.details;
  const hasDistinctQuestion = !reply.title.includes(question.trim());
  // `buildCautionSection` reports an uncertain answer.
  const isLikely = reply.confidence === 'likely';
  return [
    buildSection(translate('quiz.question'), [
      hasDistinctQuestion && buildParagraph(question),
    ]),
    buildSection(null, [
      buildField({
        label: translate('quiz.answer'),
        value: answer,
        notes: [isLikely && getConfidenceLabel(reply, translate)],
      }),
    ]),
    buildSection(translate('quiz.explanation'), [buildParagraph(explanation)]),
  ];
}

export function buildNatureSections({reply: {details}, translate}) {
  return [
    buildSection(null, [
      buildField({
        label: translate(`nature.organismType.${details.organismType}`),
        value: details.name,
      }),
      buildField({
        label: translate('resultText.scientificName'),
        value: details.scientificName,
      }),
    ]),
    buildSection(translate('nature.facts'), [buildList(details.facts)]),
  ];
}

export function buildUnknownSections({reply: {details}, translate}) {
  const explanation = buildParagraph(details.explanation);
  if (!details.isUnreadable) {
    return [
      buildSection(translate('unknownResult.explanation'), [explanation]),
    ];
  }
  return [
    buildSection(translate('unknownResult.retakeTitle'), [
      explanation ?? buildParagraph(translate('unknownResult.retakeAdvice')),
    ]),
  ];
}
