import { userPath } from './core.js';

export const CONNECTIONS = 'connections';
export const getConnectionsPath = (uid) => `${userPath(uid)}/${CONNECTIONS}`;
export const getConnectionPath = (uid, contactId) => `${getConnectionsPath(uid)}/${contactId}`;

export const NOTES = 'notes';
export const getNotesPath = (uid) => `${userPath(uid)}/${NOTES}`;
export const getNotePath = (uid, noteId) => `${getNotesPath(uid)}/${noteId}`;

export const HELD_CARDS = 'heldCards';
export const getHeldCardsPath = (holderId) => `${userPath(holderId)}/${HELD_CARDS}`;
export const getHeldCardPath = (holderId, ownerId) => `${getHeldCardsPath(holderId)}/${ownerId}`;
