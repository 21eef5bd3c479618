/** Returns null for a number without a known check digit. */
export function getCheckDigitMessage({checkDigitStatus}, translate) {
  return checkDigitStatus === 'unknown'
    ? null
    : translate(`parcel.checkDigit.${checkDigitStatus}`);
}

/** Returns what to do when the parcel cannot be tracked from the app, else null. */
export function getParcelAdvice({trackingNumber, trackingUrl}, translate) {
  if (!trackingNumber) {
    return translate('parcel.missingNumber.message');
  }
  return trackingUrl ? null : translate('parcel.unknownCarrierAdvice');
}
