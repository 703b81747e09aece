const REPORTS = { route: 'Reports', as: 'nora', link: '/manage/reports', shows: 'Direct message' };

async function openSegment(page, segmentName, expectedText) {
  await page.getByRole('tab', { name: segmentName }).click();
  await page.getByText(expectedText).waitFor();
}

export default [
  { name: 'Reports', ...REPORTS },
  {
    name: 'Mute a sender',
    ...REPORTS,
    async act(page) {
      await page.getByRole('button', { name: 'Mute', exact: true }).click();
      await page.getByText('Mute and remove the message').waitFor();
    },
  },
  {
    name: 'Reports, resolved',
    ...REPORTS,
    act: (page) => openSegment(page, 'Resolved', 'Removed and muted by'),
  },
  { name: 'Muted senders', ...REPORTS, act: (page) => openSegment(page, 'Muted', 'Muted in') },
  { name: 'Reports, none', ...REPORTS, as: 'jurgen', shows: 'Nothing to review' },
];
