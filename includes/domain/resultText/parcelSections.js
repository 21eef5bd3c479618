import {getCarrierName} from '../parcel/carriers';
import {buildParcelFacts} from '../parcel/parcelFacts';
import {getCheckDigitMessage, getParcelAdvice} from '../parcel/parcelWording';
import {buildField, buildLink, buildNotice, buildSection} from './blocks';
import {buildVerificationNotice, describeComparison} from './cautions';

function buildNumberField(label, numberFacts, translate) {
  const {trackingNumber, checkDigitStatus, verification} = numberFacts;
  return buildField({
    label,
    value: trackingNumber,
    variant: 'identifier',
    warnings: [
      checkDigitStatus === 'invalid' &&
        getCheckDigitMessage(numberFacts, translate),
      describeComparison(verification, 'label', translate),
    ],
  });
}

function buildAlternativeSection(alternative, translate) {
  return buildSection(translate('parcel.alternative.title'), [
    buildNumberField(
      translate('parcel.alternative.label'),
      alternative,
      translate,
    ),
    buildLink({
      label: translate('parcel.alternative.track'),
      url: alternative.trackingUrl,
    }),
  ]);
}

export function buildParcelSections({analysis, translate}) {
  const facts = buildParcelFacts(analysis);
  const advice = getParcelAdvice(facts, translate);
  if (!facts.trackingNumber) {
    const title = translate('parcel.missingNumber.title');
    return [buildSection(null, [buildNotice('warning', [advice], title)])];
  }
  return [
    buildSection(null, [
      buildField({
        label: translate('resultText.carrier'),
        value: getCarrierName(facts.carrier, translate),
      }),
      buildNumberField(translate('parcel.trackingNumber'), facts, translate),
      buildVerificationNotice(facts, translate),
      buildNotice('primary', [advice]),
    ]),
    facts.alternative && buildAlternativeSection(facts.alternative, translate),
  ];
}
