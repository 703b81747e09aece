import ReceiptScreen from './screens/ReceiptScreen';
import ReceiptsScreen from './screens/ReceiptsScreen';

export default [
  { name: 'Receipts', getComponent: () => ReceiptsScreen, path: 'receipts', access: 'person' },
  {
    name: 'Receipt',
    getComponent: () => ReceiptScreen,
    path: 'receipts/:paymentId',
    access: 'person',
  },
];
