import {CARRIERS} from '@klarvo/contract';

export const PARCEL_PROMPT = `# parcel
A shipping label or delivery card.
carrier: ${CARRIERS.join(', ')}, by logo or name, never by the number's format; unknown for any other or none.
trackingNumber: the shipment number, verbatim, with leading zeros and check character. Never a routing code (Leitcode), Postnummer, or a billing, customer, order or phone number. Prefer the labelled number to a longer barcode line. Keep it out of title and summary.`;

export const MEDICINE_PROMPT = `# medicine
A medicine package or leaflet. In every category, never say how much, how often or how long to take a medicine outside printedDosing.
productName: verbatim, without the strength.
country: the market of the package.
activeIngredients: all, as {name, englishName, strength}. englishName is the nonproprietary name; strength is verbatim with its unit.
use: what it is generally for, one sentence.
sideEffects: up to 5 main known ones, serious first.
printedDosing: {quote, translation}, only if dosing is legible on the package, never from memory. quote is verbatim; translation adds nothing and is null if quote is in the reader's language.`;

export const LANDMARK_PROMPT = `# landmark
A building or monument that you can name.
name: its encyclopedia title. location: city and country. constructionPeriod: years or century. history: up to 4 sentences. coordinates: {latitude, longitude} in decimal degrees, null unless you know them.`;

export const WINE_PROMPT = `# wine
name: producer and wine, verbatim, without vintage. origin: region and country. grapes: as printed; else up to 3 typical of the origin, with isGrapeInferred true. vintage: the printed harvest year, never a founding year. flavorProfile: the typical taste, one sentence. pairings: up to 4 foods.`;

export const QUIZ_PROMPT = `# quiz
question: the most prominent one. explanation: work it out in up to 4 sentences. answer: the result, with the option's printed letter if any.`;

export const NATURE_PROMPT = `# nature
In no field say or imply that anything is edible, medicinal or safe to eat. You may warn of danger.
organismType: fungus, wild_plant (also in doubt), cultivated_plant or animal. name: the common name. scientificName: the species, or the genus if unsure. facts: up to 4 interesting ones.`;

export const UNKNOWN_PROMPT = `# unknown
Anything else, and unreadable input. Never identify a person.
isUnreadable: true if the input is blank, or too blurred, dark or cut off to understand.
explanation: if unreadable, how to retake the photo, with no guess at its content; else what is visible and what it is for, up to 3 sentences.`;
