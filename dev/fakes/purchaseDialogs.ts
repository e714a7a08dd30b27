// These dialogs appear where the store's payment sheet would.
import { Alert } from 'react-native';
import { PURCHASE_OUTCOMES, type PurchaseOutcome } from './fakeBilling';

export function chooseOutcomeOnPhone(): Promise<PurchaseOutcome> {
  return new Promise((resolve) =>
    Alert.alert('Test store', 'Choose the outcome of this purchase. Nothing is charged.', [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve('cancel') },
      { text: 'Failure', style: 'destructive', onPress: () => resolve('failure') },
      { text: 'Success', onPress: () => resolve('success') },
    ]),
  );
}

export async function chooseOutcomeInBrowser(): Promise<PurchaseOutcome> {
  const answer = prompt(`Test store. Type the outcome: ${PURCHASE_OUTCOMES.join(', ')}`, 'success');
  return PURCHASE_OUTCOMES.find((outcome) => outcome === answer?.trim()) ?? 'cancel';
}
