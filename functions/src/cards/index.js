import { CARD_SETTINGS } from '../../shared/paths/cards.js';
import { MEMBERSHIPS } from '../../shared/paths/core.js';
import { exchangeCards, previewCard } from './exchange.js';
import { pauseSharingDuringBlock, resumeSharingCard, stopSharingCard } from './holders.js';
import { createCardLink, resetCardLink } from './links.js';
import { personalData } from './personalData.js';
import { getCardPhoto } from './photo.js';
import {
  handleMembershipChange,
  handleOrganizationChange,
  handleProfileChange,
  handleSettingsChange,
  updateBadges,
  updateHeldCards,
} from './updates.js';
import { pages } from './web/pages.js';

async function handleUserChange(change, ctx) {
  await createCardLink(change, ctx);
  await handleProfileChange(change, ctx);
}

export const area = {
  commands: {
    exchangeCards,
    getCardPhoto,
    previewCard,
    resetCardLink,
    resumeSharingCard,
    stopSharingCard,
  },
  triggers: {
    'users/{uid}': handleUserChange,
    'users/{uid}/blocks/{otherUid}': pauseSharingDuringBlock,
    'organizations/{orgId}': handleOrganizationChange,
    [`${CARD_SETTINGS}/{uid}`]: handleSettingsChange,
    [`${MEMBERSHIPS}/{membershipId}`]: handleMembershipChange,
  },
  jobs: { updateBadges, updateHeldCards },
  pages,
  personalData,
};
