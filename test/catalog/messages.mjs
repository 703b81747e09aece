const LONG_PRESS = { delay: 600 };
const CHAT_WITH_MEI = {
  route: 'DirectChat',
  as: 'ada',
  link: '/messages/to/mei',
  shows: 'Our new network map',
};
const CHAT_WITH_ALVARO = {
  route: 'DirectChat',
  as: 'ada',
  link: '/messages/to/alvaro',
  shows: 'Of course. Mornings are best for a call.',
};

async function openMessageMenu(page) {
  await page.getByRole('log').getByText('Our new network map').click(LONG_PRESS);
  await page.getByRole('button', { name: 'Reply', exact: true }).waitFor();
}

export default [
  { name: 'Messages', route: 'Messages', as: 'ada', link: '/messages', shows: 'Transit Committee' },
  {
    name: 'Messages, none',
    route: 'Messages',
    as: 'gus',
    link: '/messages',
    shows: 'No messages yet',
  },
  {
    name: 'Groups',
    route: 'Community',
    as: 'ada',
    link: '/community?pane=groups',
    shows: 'Mentoring Circle',
  },
  { name: 'Direct chat', ...CHAT_WITH_MEI },
  { name: 'Message menu', ...CHAT_WITH_MEI, act: openMessageMenu },
  {
    name: 'Reply',
    ...CHAT_WITH_MEI,
    async act(page) {
      await openMessageMenu(page);
      await page.getByRole('button', { name: 'Reply', exact: true }).click();
      await page.getByText('Replying to Mei Tanaka').waitFor();
      await page
        .getByRole('textbox', { name: 'Message' })
        .fill('So much clearer. May I use it in my talk on Thursday?');
    },
  },
  {
    name: 'Report message',
    ...CHAT_WITH_MEI,
    async act(page) {
      await openMessageMenu(page);
      await page.getByRole('button', { name: 'Report' }).click();
      await page.getByRole('radio', { name: 'Spam or advertising' }).click();
    },
  },
  { name: 'Direct chat with a card', ...CHAT_WITH_ALVARO },
  {
    name: 'Shared card',
    ...CHAT_WITH_ALVARO,
    async act(page) {
      await page.getByRole('button', { name: /business card/ }).click();
      await page.getByRole('heading', { name: 'Business card' }).waitFor();
    },
  },
  {
    name: 'Direct chat, empty',
    route: 'DirectChat',
    as: 'ada',
    link: '/messages/to/chloe',
    shows: 'This chat is between the two of you. Staff see a message only if it is reported.',
  },
  {
    name: 'Group chat',
    route: 'Thread',
    as: 'ada',
    link: '/messages/transit-committee',
    shows: "I'll bring the draft",
  },
  {
    name: 'Event room',
    route: 'EventRoom',
    as: 'ada',
    link: '/rooms/northshore/cities-forward',
    shows: 'Count me in',
  },
  {
    name: 'Event room, read-only',
    route: 'EventRoom',
    as: 'tomas',
    link: '/rooms/northshore/members-mixer',
    shows: 'This room is read-only',
  },
  {
    name: 'Event room, no ticket',
    route: 'EventRoom',
    as: 'aylin',
    link: '/rooms/northshore/cities-forward',
    shows: 'This room is for attendees',
  },
  { name: 'New chat', route: 'NewChat', as: 'ada', link: '/messages/new', shows: 'Bea Lindqvist' },
  { name: 'New group', route: 'NewGroup', as: 'ada', link: '/new-group', shows: 'Bea Lindqvist' },
  {
    name: 'Name the group',
    route: 'NameGroup',
    as: 'ada',
    link: '/new-group/name',
    shows: 'Create group',
  },
  {
    name: 'Group details',
    route: 'GroupDetails',
    as: 'ada',
    link: '/groups/transit-committee',
    shows: '6 members',
  },
  {
    name: 'Edit group',
    route: 'EditGroup',
    as: 'ada',
    link: '/groups/transit-committee/edit',
    shows: 'Save group',
  },
  {
    name: 'Add people',
    route: 'AddGroupMembers',
    as: 'ada',
    link: '/groups/transit-committee/add',
    shows: 'Bea Lindqvist',
  },
];
