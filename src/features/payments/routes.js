import ReceiptScreen from './screens/ReceiptScreen';
import ReceiptsScreen from './screens/ReceiptsScreen';

export default [
  { name: 'Receipts', component: ReceiptsScreen, path: 'receipts', access: 'person' },
  { name: 'Receipt', component: ReceiptScreen, path: 'receipts/:paymentId', access: 'person' },
];
