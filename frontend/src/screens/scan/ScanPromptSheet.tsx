import type { BarcodeKeys } from '@fuelmark/domain/barcodes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Sheet } from '../../components/ui';
import { useDraftActions } from '../../hooks/scan/useProductDrafts';
import type { MealTarget } from '../../navigation/params/meals';
import { useAppNavigation } from '../../navigation/routes';
import { buildProductDraft } from '../../store/productDrafts';
import { ManualBarcodeSheet } from './ManualBarcodeSheet';
import type { ScanFlow } from './useScanFlow';

export function ScanPromptSheet({
  flow,
  mealTarget,
}: {
  flow: ScanFlow;
  mealTarget?: MealTarget;
}): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useAppNavigation();
  const { findDraft, saveDraft } = useDraftActions();
  const { prompt, closePrompt, submitBarcode } = flow;

  function openFoodSearch(): void {
    closePrompt();
    navigation.navigate('LogMeal', mealTarget ?? {}, { pop: true });
  }

  async function openDraft(barcodeKeys: BarcodeKeys): Promise<void> {
    closePrompt();
    if (!findDraft(barcodeKeys[0]))
      await saveDraft(buildProductDraft(barcodeKeys, 'unchecked'), null);
    navigation.navigate('AddProduct', { barcodeKeys, mealTarget });
  }

  switch (prompt?.type) {
    case 'manualEntry':
      return <ManualBarcodeSheet onSubmit={submitBarcode} onClose={closePrompt} />;
    case 'inStoreCode':
      return (
        <ConfirmSheet
          variant="primary"
          title={t('inStoreCode.title')}
          message={t('inStoreCode.message')}
          confirmLabel={t('inStoreCode.search')}
          onConfirm={openFoodSearch}
          onClose={closePrompt}
        />
      );
    case 'lookupFailed':
      return (
        <Sheet
          title={t('lookupFailed.title')}
          message={t('lookupFailed.message')}
          onClose={closePrompt}
        >
          <Button
            label={t('lookupFailed.saveDraft')}
            onPress={() => openDraft(prompt.barcodeKeys)}
          />
          <Button
            variant="secondary"
            label={t('common:retry')}
            onPress={() => submitBarcode({ isValid: true, keys: prompt.barcodeKeys })}
          />
        </Sheet>
      );
    default:
      return null;
  }
}
