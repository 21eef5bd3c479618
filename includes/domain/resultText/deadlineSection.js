import {isDeadlineOpen} from '../deadlines/deadlineState';
import {
  describeCalculationSteps,
  describeDateOrigin,
  describeDeadlineNotes,
  describeDueDate,
  describeTimeLeft,
} from '../deadlines/deadlineText';
import {sortByDueDate} from '../deadlines/sortOrder';
import {getLanguageCode} from '../languages';
import {buildField, buildSection} from './blocks';

function buildRuleQuote({quote, isCalculated, dueDate}, {reply, translate}) {
  if (!isCalculated && dueDate !== null) {
    return null;
  }
  return {
    text: translate('calculation.quote', {quote}),
    language: getLanguageCode(reply.details.documentLanguage),
  };
}

function buildDeadlineField(deadline, context) {
  const {now, translate, formatters} = context;
  const dueDate = describeDueDate(deadline, translate, formatters, 'long');
  const status = describeTimeLeft(deadline, now, translate);
  // An open deadline has no status: "Due in 10 days" misleads whoever reads it later.
  const hasStatusNote = dueDate !== null && !isDeadlineOpen(deadline, now);

  return buildField({
    label: deadline.label,
    value: dueDate ?? status,
    variant: dueDate ? 'figure' : 'text',
    quote: buildRuleQuote(deadline, context),
    notes: [
      hasStatusNote && status,
      describeDateOrigin(deadline, translate),
      ...describeCalculationSteps(deadline, translate, formatters),
    ],
    warnings: [
      deadline.needsComparison && translate('verification.unverified_page'),
      ...describeDeadlineNotes(deadline, now, translate, formatters),
    ],
  });
}

export function buildDeadlineSection(deadlines, context) {
  return buildSection(
    context.translate('resultText.deadlines'),
    sortByDueDate(deadlines).map(deadline =>
      buildDeadlineField(deadline, context),
    ),
  );
}
