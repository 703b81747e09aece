import { useDraft } from '../../../data';

const BLANK_NOTE = { kind: 'note', text: '' };

export const useNoteDraft = (contactId) => useDraft(`new-note:${contactId}`, BLANK_NOTE);
