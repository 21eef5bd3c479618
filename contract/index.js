export * from './constants.js';
export * from './documentSchema.js';
export * from './errors.js';
export * from './replySchema.js';
export * from './requestSchema.js';
export * from './validateReply.js';
