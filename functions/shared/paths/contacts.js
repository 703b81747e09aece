import { userPath } from './core.js';

export const CONNECTIONS = 'connections';
export const connectionsPath = (uid) => `${userPath(uid)}/${CONNECTIONS}`;
export const connectionPath = (uid, contactId) => `${connectionsPath(uid)}/${contactId}`;

export const NOTES = 'notes';
export const notesPath = (uid) => `${userPath(uid)}/${NOTES}`;
export const notePath = (uid, noteId) => `${notesPath(uid)}/${noteId}`;

export const HELD_CARDS = 'heldCards';
export const heldCardsPath = (holderId) => `${userPath(holderId)}/${HELD_CARDS}`;
export const heldCardPath = (holderId, ownerId) => `${heldCardsPath(holderId)}/${ownerId}`;
