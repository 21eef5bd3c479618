import {z} from 'zod';

const DOCUMENT_TYPES = [
  'letter',
  'notice',
  'invoice',
  'contract',
  'payment_reminder',
  'other',
];

const PAYMENT_METHODS = [
  'transfer',
  'direct_debit',
  'on_site',
  'refund',
  'paid',
  'not_stated',
];

/** ISO 3166-1 alpha-2. */
export const countrySchema = z.string().regex(/^[A-Z]{2}$/);

const amountSchema = z.object({
  label: z.string(),
  // Verbatim from the page; the app verifies `value` against it.
  quote: z.string(),
  value: z.number(),
  // ISO 4217.
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .nullable(),
});

/** The rule as printed. The app computes the due date from it. */
const deadlineRuleSchema = z.object({
  label: z.string(),
  deadlineType: z.enum(['payment', 'objection', 'appointment', 'other']),
  quote: z.string(),
  dateQuote: z.string().nullable(),
  calculationBasis: z.enum([
    'due_date',
    'start_date',
    'receipt_date',
    'social_security_notice',
    'tax_notice',
    'authority_notice',
    'future_event',
  ]),
  referenceDate: z.iso.date().nullable(),
  // HH:MM.
  time: z.iso.time({precision: -1}).nullable(),
  periodCount: z.number().int(),
  periodUnit: z.enum([
    'days',
    'weeks',
    'months',
    'mon_fri_days',
    'mon_sat_days',
  ]),
});

const suggestedReplySchema = z.object({
  purpose: z.string(),
  isOptional: z.boolean(),
  isObjection: z.boolean(),
  // In the document's language. Square brackets mark what the user fills in.
  text: z.string().min(1),
  // Null when the document is in the reader's language.
  translation: z.string().nullable(),
});

export const documentSchema = z.object({
  category: z.literal('document'),
  docType: z.enum(DOCUMENT_TYPES),
  sender: z.string().nullable(),
  // ISO 639-1; not limited to the app's languages.
  documentLanguage: z.string(),
  country: countrySchema.nullable(),
  // The German state that the letterhead names, such as `NW`.
  region: z.string().nullable(),
  issueDate: z.iso.date().nullable(),
  // The total in a page marker such as "page 1 of 3".
  printedPageCount: z.number().int().nullable(),
  // Payable now; negative for a refund, the settled total for a paid invoice.
  amount: amountSchema.nullable(),
  otherAmounts: z.array(amountSchema),
  paymentMethod: z.enum(PAYMENT_METHODS),
  iban: z.string().nullable(),
  reference: z.string().nullable(),
  deadlines: z.array(deadlineRuleSchema),
  actionSteps: z.array(z.string()),
  keyPoints: z.array(z.string()),
  warnings: z.array(z.string()),
  suggestedReply: suggestedReplySchema.nullable(),
});
