// The user's business card: its editor, QR codes and sharing, the scanner and the exchange.
export { default as CardDetails } from './components/CardDetails';
export { default as CardHost } from './components/CardHost';
export { default as CardShortcuts } from './components/CardShortcuts';
export { default as ScaledCardFace } from './components/ScaledCardFace';
export { useMyCard } from './hooks/useMyCard';
