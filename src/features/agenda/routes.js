import AgendaScreen from './screens/AgendaScreen';
import PresentationScreen from './screens/PresentationScreen';
import SessionEditorScreen from './screens/SessionEditorScreen';
import SessionScreen from './screens/SessionScreen';
import SpeakerEditorScreen from './screens/SpeakerEditorScreen';
import SpeakerScreen from './screens/SpeakerScreen';
import SpeakersScreen from './screens/SpeakersScreen';

const EVENT_PATH = 'e/:orgId/:eventId';

export default [
  { name: 'Agenda', component: AgendaScreen, path: `${EVENT_PATH}/agenda`, access: 'person' },
  {
    name: 'Session',
    component: SessionScreen,
    path: `${EVENT_PATH}/agenda/:sessionId`,
    access: 'person',
  },
  {
    name: 'Presentation',
    component: PresentationScreen,
    path: `${EVENT_PATH}/agenda/:sessionId/presentation`,
    access: 'person',
  },
  { name: 'Speakers', component: SpeakersScreen, path: `${EVENT_PATH}/speakers`, access: 'person' },
  {
    name: 'Speaker',
    component: SpeakerScreen,
    path: `${EVENT_PATH}/speakers/:speakerId`,
    access: 'person',
  },
  {
    name: 'SessionEditor',
    component: SessionEditorScreen,
    path: `${EVENT_PATH}/edit-session`,
    access: 'staff',
  },
  {
    name: 'SpeakerEditor',
    component: SpeakerEditorScreen,
    path: `${EVENT_PATH}/edit-speaker`,
    access: 'staff',
  },
];
