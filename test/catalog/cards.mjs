import { getSampleToken } from '../../dev/sample/cards.mjs';
import { visitorUrl } from '../../dev/stack/addresses.mjs';
import { buildExchangeUrl } from '../../functions/shared/cards/links.js';
import { cardLink } from '../../functions/shared/links.js';

const MY_CARD = { route: 'MyCard', as: 'ada', link: '/card', shows: 'Any phone camera' };
const EDITOR = { route: 'EditCard', as: 'ada', link: '/card/edit', shows: 'How to reach you' };
const SCANNER = { route: 'ScanCard', as: 'ada', link: '/card/scan', shows: 'From a picture' };

const pressButton = (page, name) => page.getByRole('button', { name }).click();

const createHeldCardEntry = (design, uid, shows) => ({
  name: `Held card, ${design}`,
  route: 'HeldCard',
  as: 'ada',
  link: `/people/${uid}/card`,
  shows,
});

export default [
  { name: 'My card', ...MY_CARD },
  {
    name: 'My card, contact only',
    ...MY_CARD,
    act: (page) => page.getByRole('tab', { name: 'Contact only' }).click(),
  },
  { name: 'My card, Mosaic', ...MY_CARD, as: 'mei' },
  { name: 'My card, long name', ...MY_CARD, as: 'maria' },
  {
    name: 'My card, menu',
    ...MY_CARD,
    act: (page) => page.getByText('Old links and codes').scrollIntoViewIfNeeded(),
  },
  {
    name: 'My card, as others see it',
    ...MY_CARD,
    act: (page) => pressButton(page, 'See it as others do'),
  },
  { name: 'My card, image', ...MY_CARD, act: (page) => pressButton(page, 'As image') },
  { name: 'Edit card', ...EDITOR },
  {
    name: 'Edit card, details',
    ...EDITOR,
    act: (page) => page.getByRole('textbox', { name: 'Website' }).focus(),
  },
  {
    name: 'Edit card, badge',
    ...EDITOR,
    act: (page) => page.getByText('Member badge').scrollIntoViewIfNeeded(),
  },
  { name: 'Scan a card', ...SCANNER },
  {
    name: 'Scan a card, ticket',
    ...SCANNER,
    async act(page, phone) {
      await phone.showToCamera('evt:cities-forward:sample');
      await page.getByText("That's an event ticket").waitFor();
    },
  },
  {
    name: 'Scan a card, exchanged',
    ...SCANNER,
    async act(page, phone) {
      const owner = { token: getSampleToken('mei'), ownerId: 'mei', name: 'Mei Tanaka' };
      await phone.showToCamera(
        buildExchangeUrl({ publicUrl: visitorUrl('publicOrigin'), ...owner }),
      );
      await page.getByText("You have each other's cards").waitFor();
    },
  },
  {
    name: 'Card link',
    route: 'CardLink',
    as: 'ada',
    link: cardLink(getSampleToken('petra')),
    shows: 'Save and send my card',
  },
  {
    name: 'Card link, reset',
    route: 'CardLink',
    as: 'ada',
    link: cardLink(getSampleToken('reset')),
    shows: 'no longer shared',
  },
  {
    name: 'Who has my card',
    route: 'CardHolders',
    as: 'ada',
    link: '/card/holders',
    shows: 'They get your changes',
  },
  {
    name: 'Who has my card, empty',
    route: 'CardHolders',
    as: 'nora',
    link: '/card/holders',
    shows: 'Nobody has your card yet',
  },
  {
    name: 'Details sent back',
    route: 'CardReplies',
    as: 'ada',
    link: '/card/replies',
    shows: 'Imani Brooks',
  },
  {
    name: 'Details sent back, empty',
    route: 'CardReplies',
    as: 'nora',
    link: '/card/replies',
    shows: 'Nothing waiting',
  },
  createHeldCardEntry('Mosaic', 'mei', 'Maps that settle arguments'),
  createHeldCardEntry('Halo', 'alvaro', 'Runs the night-bus pilot'),
  createHeldCardEntry('Tailor', 'bea', 'Building homes'),
  createHeldCardEntry('Paper', 'chloe', 'Landscape architect'),
  createHeldCardEntry('Tide', 'soren', 'Forty miles'),
];
