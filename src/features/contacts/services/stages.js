import { STAGE_LABELS, STAGES } from '@lapel/functions/shared/contacts/connection';

export const STAGE_OPTIONS = STAGES.map((stage) => ({ value: stage, label: STAGE_LABELS[stage] }));
