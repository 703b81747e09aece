// An organization's events: the list, the detail, the editor, and the parts that other features show.
export { default as ComingUpRail } from './components/ComingUpRail';
export { default as DiscardButton } from './components/editor/DiscardButton';
export { default as EventCard } from './components/EventCard';
export { default as EventPickerSheet } from './components/EventPickerSheet';
export { default as NextEventRow } from './components/NextEventRow';
export { default as RecommendedEvents } from './components/RecommendedEvents';
export { default as ScheduleRow } from './components/ScheduleRow';
export { useAddToCalendar } from './hooks/useAddToCalendar';
export { useEvent, useSessions, useSpeakers, useTicketTypes } from './hooks/useEvent';
export { useEventAccess } from './hooks/useEventAccess';
export { useUpcomingEvents } from './hooks/useEventLists';
export { useAttendingNow, useMyRegistrations, useNextRegistration } from './hooks/useRegistrations';
