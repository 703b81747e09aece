import AgendaScreen from './screens/AgendaScreen';
import PresentationScreen from './screens/PresentationScreen';
import SessionEditorScreen from './screens/SessionEditorScreen';
import SessionScreen from './screens/SessionScreen';
import SpeakerEditorScreen from './screens/SpeakerEditorScreen';
import SpeakerScreen from './screens/SpeakerScreen';
import SpeakersScreen from './screens/SpeakersScreen';

const EVENT_PATH = 'e/:orgId/:eventId';

export default [
  {
    name: 'Agenda',
    getComponent: () => AgendaScreen,
    path: `${EVENT_PATH}/agenda`,
    access: 'person',
  },
  {
    name: 'Session',
    getComponent: () => SessionScreen,
    path: `${EVENT_PATH}/agenda/:sessionId`,
    access: 'person',
  },
  {
    name: 'Presentation',
    getComponent: () => PresentationScreen,
    path: `${EVENT_PATH}/agenda/:sessionId/presentation`,
    access: 'person',
  },
  {
    name: 'Speakers',
    getComponent: () => SpeakersScreen,
    path: `${EVENT_PATH}/speakers`,
    access: 'person',
  },
  {
    name: 'Speaker',
    getComponent: () => SpeakerScreen,
    path: `${EVENT_PATH}/speakers/:speakerId`,
    access: 'person',
  },
  {
    name: 'SessionEditor',
    getComponent: () => SessionEditorScreen,
    path: `${EVENT_PATH}/edit-session`,
    access: 'staff',
  },
  {
    name: 'SpeakerEditor',
    getComponent: () => SpeakerEditorScreen,
    path: `${EVENT_PATH}/edit-speaker`,
    access: 'staff',
  },
];
