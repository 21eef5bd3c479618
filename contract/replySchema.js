import {z} from 'zod';
import {CARRIERS} from './constants.js';
import {countrySchema, documentSchema} from './documentSchema.js';

const parcelSchema = z.object({
  category: z.literal('parcel'),
  carrier: z.enum([...CARRIERS, 'unknown']),
  trackingNumber: z.string().nullable(),
});

const ingredientSchema = z.object({
  name: z.string(),
  // The nonproprietary name, for English package insert databases.
  englishName: z.string(),
  // Verbatim from the package, with its unit.
  strength: z.string().nullable(),
});

const medicineSchema = z.object({
  category: z.literal('medicine'),
  // Verbatim from the package, without the strength.
  productName: z.string(),
  country: countrySchema.nullable(),
  activeIngredients: z.array(ingredientSchema),
  use: z.string(),
  sideEffects: z.array(z.string()),
  printedDosing: z
    .object({quote: z.string(), translation: z.string().nullable()})
    .nullable(),
});

const landmarkSchema = z.object({
  category: z.literal('landmark'),
  name: z.string(),
  location: z.string().nullable(),
  constructionPeriod: z.string().nullable(),
  history: z.string(),
  coordinates: z
    .object({
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
    })
    .nullable(),
});

const wineSchema = z.object({
  category: z.literal('wine'),
  // Producer and wine as printed, without the vintage.
  name: z.string(),
  origin: z.string().nullable(),
  grapes: z.array(z.string()),
  // True when `grapes` are typical of the origin and not printed on the label.
  isGrapeInferred: z.boolean(),
  vintage: z.number().int().nullable(),
  flavorProfile: z.string(),
  pairings: z.array(z.string()),
});

const quizSchema = z.object({
  category: z.literal('quiz'),
  question: z.string(),
  // Precedes `answer`, so that the model reasons before it answers.
  explanation: z.string(),
  answer: z.string(),
});

const natureSchema = z.object({
  category: z.literal('nature'),
  organismType: z.enum(['fungus', 'wild_plant', 'cultivated_plant', 'animal']),
  name: z.string(),
  scientificName: z.string().nullable(),
  facts: z.array(z.string()),
});

const unknownSchema = z.object({
  category: z.literal('unknown'),
  // True for a blank, blurred or cut-off photo.
  isUnreadable: z.boolean(),
  explanation: z.string(),
});

export const replySchema = z.object({
  title: z.string().trim().min(1),
  summary: z.string().trim().min(1),
  confidence: z.enum(['likely', 'uncertain']),
  glossaryTerms: z.array(z.object({term: z.string(), definition: z.string()})),
  details: z.discriminatedUnion('category', [
    documentSchema,
    parcelSchema,
    medicineSchema,
    landmarkSchema,
    wineSchema,
    quizSchema,
    natureSchema,
    unknownSchema,
  ]),
});
