const BIDI_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Invisible control characters make a pasted IBAN or reference invalid. */
export function removeBidiControls(text) {
  return text.replace(BIDI_CONTROLS, '');
}
