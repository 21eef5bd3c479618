import {z} from 'zod';
import {
  LANGUAGES,
  MAX_PAGE_COUNT,
  MAX_PAGE_TEXT_LENGTH,
  REQUEST_CATEGORIES,
} from './constants.js';

const pageSchema = z.object({
  image: z.string().nullable(),
  text: z.string().max(MAX_PAGE_TEXT_LENGTH),
});

export const requestSchema = z.object({
  pages: z.array(pageSchema).min(1).max(MAX_PAGE_COUNT),
  category: z.enum(REQUEST_CATEGORIES),
  language: z.enum(LANGUAGES),
});
