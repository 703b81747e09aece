import { showSystemSheet } from '../../device/systemSheet';

export async function showPaymentDialog({ total, description }) {
  let decision = null;
  await showSystemSheet({
    name: 'Test payment',
    title: total,
    lines: [description, 'No real money moves.'],
    action: { label: 'Approve payment', onclick: () => (decision = 'approve') },
    secondaryAction: { label: 'Refuse payment', onclick: () => (decision = 'decline') },
  });
  return decision;
}
