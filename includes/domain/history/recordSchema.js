import {LANGUAGES, replySchema, RESULT_CATEGORIES} from '@klarvo/contract';
import {z} from 'zod';
import {SCHEMA_VERSION} from '../analysisRecord';

const deadlineSchema = z.object({
  id: z.string(),
  analysisId: z.string(),
  label: z.string(),
  dueDate: z.iso.date().nullable(),
  receiptDate: z.iso.date().nullable(),
  isDateEdited: z.boolean(),
  leadDays: z.number(),
  notificationId: z.string().nullable(),
  notificationTime: z.iso.datetime({offset: true, local: true}).nullable(),
  state: z.enum(['detected', 'scheduled', 'notified', 'dismissed', 'expired']),
});

const recordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  id: z.string(),
  // UTC, so that timestamps compare as strings.
  createdAt: z.iso.datetime(),
  category: z.enum(RESULT_CATEGORIES),
  title: z.string(),
  summary: z.string(),
  bodyJson: z.string(),
  language: z.enum(LANGUAGES),
  sourceType: z.enum(['camera', 'gallery', 'scan', 'pdf', 'shared']),
  pdfPath: z.string().nullable(),
  fullText: z.string(),
  pageCount: z.number(),
  analyzedPageCount: z.number(),
  isTextTruncated: z.boolean(),
  deadlines: z.array(deadlineSchema),
});

/** Whether every screen can use `record`. `reply` is its parsed `bodyJson`. */
export function isValidRecord(record, reply) {
  return (
    recordSchema.safeParse(record).success &&
    replySchema.safeParse(reply).success &&
    record.category === reply.details.category &&
    record.deadlines.length <= (reply.details.deadlines?.length ?? 0)
  );
}
