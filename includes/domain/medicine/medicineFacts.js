import {parseReply} from '../analysisRecord';
import {
  checkPhrase,
  checkStrength,
  getPageText,
  isVerified,
} from '../verification';

function buildProductName(productName, pageText) {
  const value = productName.trim();
  return value ? {value, verification: checkPhrase(value, pageText)} : null;
}

function buildIngredient(ingredient, pageText) {
  const strength = ingredient.strength?.trim() || null;
  return {
    ...ingredient,
    strength,
    verification: strength && checkStrength(strength, pageText),
  };
}

function buildPrintedDosing(printedDosing, pageText) {
  if (!printedDosing) {
    return null;
  }
  const verification = checkPhrase(printedDosing.quote, pageText);
  return isVerified(verification) ? {...printedDosing, verification} : null;
}

/**
 * Derives what Result, History, copy, share and export show about a medicine.
 * Returns null for any other category. Dosing must be read from here and never
 * from the reply, which may hold words that the package does not print.
 *
 * {
 *   productName: {value, verification} | null,
 *   activeIngredients: [{name, englishName, strength, verification}],
 *                             // `verification` is of the strength; both may be null
 *   use,
 *   sideEffects,
 *   printedDosing: {quote, translation, verification} | null,  // only when verified
 *   isVerificationAvailable,
 *   needsComparison,          // the product name or a strength is unverified
 * }
 */
export function buildMedicineFacts(analysis) {
  if (analysis.category !== 'medicine') {
    return null;
  }
  const {details} = parseReply(analysis);
  const pageText = getPageText(analysis, details);
  const productName = buildProductName(details.productName, pageText);
  const activeIngredients = details.activeIngredients.map(ingredient =>
    buildIngredient(ingredient, pageText),
  );

  return {
    productName,
    activeIngredients,
    use: details.use.trim(),
    sideEffects: details.sideEffects.filter(text => text.trim() !== ''),
    printedDosing: buildPrintedDosing(details.printedDosing, pageText),
    isVerificationAvailable: pageText !== null,
    needsComparison: [productName, ...activeIngredients].some(
      fact => fact?.verification?.status === 'unverified',
    ),
  };
}
