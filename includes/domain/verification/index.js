/**
 * Each `check…(value, pageText)` returns a verification:
 * `{status: 'verified' | 'unverified' | 'unavailable', excerpt}`, where `excerpt`
 * is the original line of a verified value and otherwise null. Call
 * `getPageText(analysis)` once and pass its result to every check.
 */
export {checkAmount, verifyAmount} from './amounts';
export {getPageText} from './availability';
export {checkDate, checkTime} from './dates';
export {checkIdentifier} from './identifiers';
export {buildPageText, isVerified, UNAVAILABLE, UNVERIFIED} from './pageText';
export {checkPeriod} from './periods';
export {checkPhrase} from './phrases';
export {checkStrength} from './strengths';
