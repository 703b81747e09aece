import { attachSpeakers } from '@lapel/functions/shared/events/agendaView';
import { useMemo } from 'react';
import { useEvent, useSessions, useSpeakers } from '../../events';

/** One read result whose `data` is `{ event, sessions, speakers }`, once all three are available. */
export function useAgenda({ orgId, eventId }) {
  const eventQuery = useEvent({ orgId, eventId });
  const sessionsQuery = useSessions({ orgId, eventId });
  const speakersQuery = useSpeakers({ orgId, eventId });
  const event = eventQuery.data;
  const sessions = sessionsQuery.data;
  const speakers = speakersQuery.data;

  const data = useMemo(() => {
    if (event === null) return null;
    if (!event || !sessions || !speakers) return undefined;
    return { event, speakers, sessions: attachSpeakers(sessions, speakers) };
  }, [event, sessions, speakers]);

  const queries = [eventQuery, sessionsQuery, speakersQuery];
  const error = queries.find((query) => query.error)?.error ?? null;
  return {
    data,
    error,
    isLoading: data === undefined && !error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** The `useAgenda` result with `data` of `{ event, session }`, or null when `sessionId` is unknown. */
export function useAgendaSession({ orgId, eventId, sessionId }) {
  const agenda = useAgenda({ orgId, eventId });
  if (!agenda.data) return agenda;
  const session = agenda.data.sessions.find(({ id }) => id === sessionId);
  return { ...agenda, data: session ? { event: agenda.data.event, session } : null };
}

/** The `useAgenda` result with `data` of `{ event, speaker, sessions }`, or null when `speakerId` is unknown. */
export function useSpeaker({ orgId, eventId, speakerId }) {
  const agenda = useAgenda({ orgId, eventId });
  if (!agenda.data) return agenda;
  const speaker = agenda.data.speakers.find(({ id }) => id === speakerId);
  const sessions = agenda.data.sessions.filter(({ speakerIds }) => speakerIds.includes(speakerId));
  return { ...agenda, data: speaker ? { event: agenda.data.event, speaker, sessions } : null };
}
