export * from './association.js';
export * from './entries.js';
export * from './events.js';
export * from './skaters.js';
export * from './users.js';
