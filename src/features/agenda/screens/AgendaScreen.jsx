import { QueryView, Screen } from '../../../components';
import AgendaList from '../components/AgendaList';
import { useAgenda } from '../hooks/useAgenda';
import { useAgendaNavigation } from '../hooks/useAgendaNavigation';

export default function AgendaScreen({ route }) {
  const agenda = useAgenda(route.params);
  const agendaNavigation = useAgendaNavigation(route.params);
  const { canEdit, openSessionEditor } = agendaNavigation;

  return (
    <Screen
      title="Agenda"
      fab={canEdit && { icon: 'add', label: 'New session', onPress: () => openSessionEditor() }}
    >
      <QueryView
        query={{ ...agenda, data: agenda.data && agenda.data.sessions }}
        empty={{
          icon: 'list-outline',
          title: 'No sessions yet',
          hint: canEdit
            ? 'Tap + to add the first talk, workshop or break.'
            : "They'll appear here when the organizers add them.",
        }}
      >
        {() => <AgendaList agenda={agenda} agendaNavigation={agendaNavigation} />}
      </QueryView>
    </Screen>
  );
}
