import {appointment} from './letters/appointment';
import {contract} from './letters/contract';
import {directDebit} from './letters/directDebit';
import {fine} from './letters/fine';
import {invoice} from './letters/invoice';
import {notice} from './letters/notice';
import {paymentReminder} from './letters/paymentReminder';
import {refund} from './letters/refund';
import {suspiciousDemand} from './letters/suspiciousDemand';
import {landmark} from './scenes/landmark';
import {medicine} from './scenes/medicine';
import {nature} from './scenes/nature';
import {parcel} from './scenes/parcel';
import {quiz} from './scenes/quiz';
import {unknown} from './scenes/unknown';
import {unreadable} from './scenes/unreadable';
import {wine} from './scenes/wine';

export const SAMPLES = [
  paymentReminder,
  invoice,
  notice,
  directDebit,
  suspiciousDemand,
  fine,
  appointment,
  contract,
  refund,
  parcel,
  medicine,
  landmark,
  wine,
  quiz,
  nature,
  unknown,
  unreadable,
];

export const DEFAULT_SAMPLE_ID = 'payment-reminder';

/** Returns undefined when no sample has this `id`. */
export function getSample(id) {
  return SAMPLES.find(sample => sample.id === id);
}
