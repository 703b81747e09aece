// The door and the numbers: check-in that works with no signal, and staff's overview of an event.
export { default as CheckInHost } from './components/CheckInHost';
