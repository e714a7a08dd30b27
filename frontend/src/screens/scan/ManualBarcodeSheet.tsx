import type { ParsedBarcode } from '@fuelmark/domain/barcodes';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/ui';
import { ManualBarcodeForm } from './ManualBarcodeForm';

interface ManualBarcodeSheetProps {
  onSubmit: (barcode: ParsedBarcode) => void;
  onClose: () => void;
}

export function ManualBarcodeSheet({ onSubmit, onClose }: ManualBarcodeSheetProps): ReactElement {
  const { t } = useTranslation('scan');
  const [hasText, setHasText] = useState(false);
  return (
    <Sheet title={t('manualEntry.title')} hasUnsavedInput={hasText} onClose={onClose}>
      <ManualBarcodeForm
        autoFocus
        onChangeText={(text) => setHasText(text !== '')}
        onSubmit={onSubmit}
      />
    </Sheet>
  );
}
