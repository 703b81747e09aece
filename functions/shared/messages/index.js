// The rules of conversations and messages, for the app and the server.
export * from './conversation.js';
export * from './message.js';
export * from './summary.js';
