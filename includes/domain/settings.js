import {LANGUAGES} from '@klarvo/contract';
import {z} from 'zod';
import {SYSTEM_LANGUAGE} from './languages';

export const LEAD_DAY_OPTIONS = [1, 3, 7];
export const MIN_TTS_RATE = 0.5;
export const MAX_TTS_RATE = 2;
const TTS_RATE_STEP = 0.25;

/** A missing or invalid value parses to its default. */
export const settingsSchema = z.object({
  appLanguage: z.enum([SYSTEM_LANGUAGE, ...LANGUAGES]).catch(SYSTEM_LANGUAGE),
  ttsVoice: z.string().nullable().catch(null),
  ttsRate: z.number().min(MIN_TTS_RATE).max(MAX_TTS_RATE).catch(1),
  defaultLeadDays: z.literal(LEAD_DAY_OPTIONS).catch(3),
  hasConsented: z.boolean().catch(false),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});

/** Moves `rate` by `stepCount` steps, within the allowed range. */
export function stepTtsRate(rate, stepCount) {
  const steppedRate =
    (Math.round(rate / TTS_RATE_STEP) + stepCount) * TTS_RATE_STEP;
  return Math.min(MAX_TTS_RATE, Math.max(MIN_TTS_RATE, steppedRate));
}
