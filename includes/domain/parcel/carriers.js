const DHL_EXPRESS_NUMBER = /^\d{10}$/;
// DPD tracks by 14 digits: without the check character, or positions 8–21 of the barcode.
const DPD_NUMBER = /^(\d{14}).?$|^.{7}(\d{14}).{6,7}$/;

const CARRIER_NAMES = {
  dhl: 'DHL',
  dpd: 'DPD',
  gls: 'GLS',
  hermes: 'Hermes',
  ups: 'UPS',
};

export function getCarrierName(carrier, translate) {
  return CARRIER_NAMES[carrier] ?? translate('parcel.unknownCarrier');
}

/** `trackingNumber` must be normalized. Returns null for an unknown `carrier`. */
export function buildTrackingUrl(carrier, trackingNumber, language) {
  const locale = language === 'de' ? 'de_DE' : 'en_US';
  switch (carrier) {
    case 'dhl':
      return DHL_EXPRESS_NUMBER.test(trackingNumber)
        ? `https://www.dhl.com/de-de/home/tracking.html?tracking-id=${trackingNumber}`
        : `https://www.dhl.de/de/privatkunden/dhl-sendungsverfolgung.html?piececode=${trackingNumber}`;
    case 'dpd':
      return `https://tracking.dpd.de/status/${locale}/parcel/${trackingNumber.replace(DPD_NUMBER, '$1$2')}`;
    case 'gls':
      return `https://gls-group.eu/EU/en/parcel-tracking?match=${trackingNumber}`;
    case 'hermes':
      return `https://www.myhermes.de/empfangen/sendungsverfolgung/sendungsinformation#${trackingNumber}`;
    case 'ups':
      return `https://www.ups.com/track?loc=${locale}&tracknum=${trackingNumber}`;
    default:
      return null;
  }
}
