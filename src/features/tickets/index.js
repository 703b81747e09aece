// Registering for an event, the tickets that result, and staff's tools to issue and refund them.
export { default as EventSummary } from './components/EventSummary';
export { default as TicketStatusPill } from './components/TicketStatusPill';
