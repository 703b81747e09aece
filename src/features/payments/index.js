// Paying for tickets and renewals, and the receipts that follow.
export { default as PaymentStatus } from './components/PaymentStatus';
export { default as PaymentStatusPill } from './components/PaymentStatusPill';
export { default as SummaryCard } from './components/SummaryCard';
export { useMyPayments } from './hooks/useMyPayments';
export { usePayment } from './hooks/usePayment';
