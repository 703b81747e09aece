import { Alert } from 'react-native';

export const showPaymentDialog = ({ total, description }) =>
  new Promise((resolve) => {
    Alert.alert(`Test payment: ${total}`, `${description}\nNo real money moves.`, [
      { text: 'Close', style: 'cancel', onPress: () => resolve(null) },
      { text: 'Refuse payment', style: 'destructive', onPress: () => resolve('decline') },
      { text: 'Approve payment', onPress: () => resolve('approve') },
    ]);
  });
