import {createSample} from '../createSample';
import {drawLetter} from '../drawing/letterLayout';

const DOCUMENT_LANGUAGE = 'de';

function addLabels(itemsByKey = {}, labels) {
  return Object.entries(itemsByKey).map(([key, item]) => ({
    label: labels[key],
    ...item,
  }));
}

function buildSuggestedReply({replyFlags, reference}, wording, sourceWording) {
  if (!replyFlags) {
    return null;
  }
  const insertReference = text => text.replace('{{reference}}', reference);
  return {
    purpose: wording.replyPurpose,
    ...replyFlags,
    text: insertReference(sourceWording.replyText),
    translation:
      wording === sourceWording ? null : insertReference(wording.replyText),
  };
}

/**
 * `buildFacts(today)` feeds both `buildLetter(facts)` and the reply, so every
 * quote is printed. The keys of `facts.otherAmounts` and `facts.deadlines`
 * select their entries in `wording.labels`.
 */
export function createLetterSample({buildFacts, buildLetter, ...sample}) {
  const sourceWording = sample.wordingByLanguage[DOCUMENT_LANGUAGE];

  function buildDetails(wording, today) {
    const facts = buildFacts(today);
    const {labels} = wording;
    return {
      category: 'document',
      docType: facts.docType,
      sender: facts.sender,
      documentLanguage: DOCUMENT_LANGUAGE,
      country: 'DE',
      region: null,
      issueDate: facts.issueDate.iso,
      printedPageCount: null,
      amount: facts.amount ? {label: labels.amount, ...facts.amount} : null,
      otherAmounts: addLabels(facts.otherAmounts, labels),
      paymentMethod: facts.paymentMethod,
      iban: facts.iban ?? null,
      reference: facts.reference,
      deadlines: addLabels(facts.deadlines, labels),
      actionSteps: wording.actionSteps,
      keyPoints: wording.keyPoints,
      warnings: wording.warnings ?? [],
      suggestedReply: buildSuggestedReply(facts, wording, sourceWording),
    };
  }

  function buildDrawing(today) {
    const facts = buildFacts(today);
    const letter = buildLetter(facts);
    return drawLetter({
      ...letter,
      sender: facts.sender,
      fields: [
        `Datum: ${facts.issueDate.quote}`,
        `${letter.referenceLabel}: ${facts.reference}`,
      ],
    });
  }

  return createSample({...sample, buildDrawing, buildDetails});
}
