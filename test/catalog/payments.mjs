export default [
  { name: 'Receipts', route: 'Receipts', as: 'ada', link: '/receipts', shows: '$240.00' },
  {
    name: 'Receipts, none',
    route: 'Receipts',
    as: 'quinn',
    link: '/receipts',
    shows: 'No payments yet',
  },
  {
    name: 'Receipt',
    route: 'Receipt',
    as: 'ada',
    link: '/receipts/cities-forward-ada',
    shows: 'Receipt number',
  },
  {
    name: 'Receipt, refunded',
    route: 'Receipt',
    as: 'gus',
    link: '/receipts/cities-forward-gus',
    shows: 'on its way back to you',
  },
];
