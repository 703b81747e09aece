import { groupSessionsByDay } from '@lapel/functions/shared/events/agendaView';
import { formatDate } from '@lapel/functions/shared/format';
import { useState } from 'react';
import { buildAgendaItems, findCollapsibleSessions } from '../services/agendaItems';

const ALL_DAYS = { value: null, label: 'All days' };

/** Applies the Agenda screen's filters to `sessions`. */
export function useAgendaList({ event, sessions, stars, now }) {
  const [segment, setSegment] = useState('all');
  const [selectedDate, setDate] = useState(null);
  const [isExpanded, setExpanded] = useState(false);

  const days = groupSessionsByDay(sessions, event.timezone);
  const selectedDay = days.find((day) => day.date === selectedDate);
  const dayOptions = days.map(({ date }) => ({
    value: date,
    label: formatDate(date, { style: 'withWeekday' }),
  }));

  const isPersonal = segment === 'starred';
  const daySessions = selectedDay?.sessions ?? sessions;
  const filtered = isPersonal ? daySessions.filter(stars.isStarred) : daySessions;
  const collapsed = isExpanded ? [] : findCollapsibleSessions(filtered, event, now);
  const visible = filtered.filter((session) => !collapsed.includes(session));

  return {
    items: buildAgendaItems(visible, event.timezone, { marksOverlaps: isPersonal }),
    segment,
    setSegment,
    date: selectedDay?.date ?? null,
    setDate,
    dayOptions: days.length > 1 ? [ALL_DAYS, ...dayOptions] : [],
    collapsedCount: collapsed.length,
    expandList: () => setExpanded(true),
  };
}
