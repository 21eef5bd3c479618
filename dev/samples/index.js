import {invoice} from './letters/invoice';
import {paymentReminder} from './letters/paymentReminder';

export const SAMPLES = [paymentReminder, invoice];

export const DEFAULT_SAMPLE_ID = 'payment-reminder';

/** Returns undefined when no sample has this `id`. */
export function getSample(id) {
  return SAMPLES.find(sample => sample.id === id);
}
