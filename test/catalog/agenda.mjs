import { eventLink } from '../../functions/shared/links.js';
import { serveSlides } from '../e2e/events/slides.mjs';

const CONFERENCE = eventLink('northshore', 'cities-forward');
const AGENDA = { route: 'Agenda', as: 'ada', link: `${CONFERENCE}/agenda`, shows: 'Imani Carter' };

export default [
  { ...AGENDA, name: 'Agenda' },
  {
    ...AGENDA,
    name: 'My agenda',
    act: (page) => page.getByRole('tab', { name: 'My agenda' }).click(),
  },
  {
    ...AGENDA,
    name: 'Agenda, in progress',
    link: `${eventLink('northshore', 'open-studio')}/agenda`,
    shows: 'Draw on the plan',
  },
  {
    ...AGENDA,
    name: 'Agenda, empty',
    as: 'nora',
    link: `${eventLink('northshore', 'walking-tour')}/agenda`,
    shows: 'No sessions yet',
  },
  {
    name: 'Session',
    route: 'Session',
    as: 'ada',
    link: `${CONFERENCE}/agenda/infill`,
    shows: 'Fjord Housing',
  },
  {
    ...AGENDA,
    name: 'Presentation',
    route: 'Presentation',
    async act(page) {
      await serveSlides(page);
      await page.getByRole('button', { name: /^Presentation for Sixty miles/ }).click();
      await page.frameLocator('iframe').getByRole('heading').waitFor();
    },
  },
  {
    name: 'Presentation, none',
    route: 'Presentation',
    as: 'ada',
    link: `${CONFERENCE}/agenda/lunch/presentation`,
    shows: 'No presentation yet',
  },
  {
    name: 'Speakers',
    route: 'Speakers',
    as: 'ada',
    link: `${CONFERENCE}/speakers`,
    shows: 'Fjord Housing',
  },
  {
    name: 'Speaker',
    route: 'Speaker',
    as: 'ada',
    link: `${CONFERENCE}/speakers/imani`,
    shows: 'Closing panel',
  },
  {
    name: 'Edit session',
    route: 'SessionEditor',
    as: 'nora',
    link: `${CONFERENCE}/edit-session?sessionId=infill`,
    shows: 'Save session',
  },
  {
    name: 'Edit speaker',
    route: 'SpeakerEditor',
    as: 'nora',
    link: `${CONFERENCE}/edit-speaker?speakerId=imani`,
    shows: 'Save speaker',
  },
];
