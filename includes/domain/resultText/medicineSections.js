import {buildMedicineFacts} from '../medicine/medicineFacts';
import {
  buildField,
  buildList,
  buildNotice,
  buildParagraph,
  buildQuote,
  buildSection,
} from './blocks';
import {buildVerificationNotice, describeComparison} from './cautions';

function buildPackageField(label, {value, verification}, translate) {
  return buildField({
    label,
    value,
    warnings: [describeComparison(verification, 'package', translate)],
  });
}

function buildIngredientSection({activeIngredients}, translate) {
  const title = translate(
    activeIngredients.length > 1
      ? 'medicine.ingredients'
      : 'medicine.ingredient',
  );
  if (activeIngredients.length === 0) {
    return buildSection(title, [
      buildParagraph(translate('medicine.noIngredient')),
    ]);
  }
  return buildSection(
    title,
    activeIngredients.map(({name, strength, verification}) =>
      strength
        ? buildPackageField(name, {value: strength, verification}, translate)
        : buildParagraph(name),
    ),
  );
}

function buildDosingSection({printedDosing}, {analysis, translate}) {
  if (!printedDosing) {
    return buildSection(null, [
      buildNotice('primary', [translate('medicine.dosing.advice')]),
    ]);
  }
  const {quote, translation} = printedDosing;
  const {language} = analysis;
  return buildSection(translate('medicine.dosing.title'), [
    // Only a quote in a foreign language has a translation.
    buildQuote({text: quote, language: translation ? null : language}),
    buildQuote({
      label: translate('medicine.dosing.translation'),
      text: translation,
      language,
    }),
  ]);
}

export function buildMedicineSections(context) {
  const {analysis, translate} = context;
  const facts = buildMedicineFacts(analysis);
  const {productName, use, sideEffects} = facts;
  // An omitted section would read as "no side effects".
  const noInformation = buildParagraph(translate('medicine.noInformation'));
  return [
    buildSection(null, [
      buildVerificationNotice(facts, translate),
      productName &&
        buildPackageField(
          translate('medicine.productName'),
          productName,
          translate,
        ),
    ]),
    buildIngredientSection(facts, translate),
    buildSection(translate('medicine.use'), [
      buildParagraph(use) ?? noInformation,
    ]),
    buildSection(translate('medicine.sideEffects'), [
      buildList(sideEffects) ?? noInformation,
      buildParagraph(translate('medicine.generalInformation'), 'caption'),
    ]),
    buildDosingSection(facts, context),
  ];
}
