import { personalData } from './personalData.js';
import { deleteSession, saveSession } from './sessions.js';
import { deleteSpeaker, saveSpeaker } from './speakers.js';

export const area = {
  commands: { saveSession, deleteSession, saveSpeaker, deleteSpeaker },
  personalData,
};
