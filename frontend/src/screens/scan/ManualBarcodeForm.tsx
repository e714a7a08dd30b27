import { parseBarcode, type ParsedBarcode } from '@fuelmark/domain/barcodes';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack, TextField } from '../../components/ui';
import { getValidationMessage } from '../../i18n/messages';

interface ManualBarcodeFormProps {
  /** Receives a valid or an in-store code. Other problems show at the field. */
  onSubmit: (barcode: ParsedBarcode) => void;
  onChangeText?: (text: string) => void;
  isLoading?: boolean;
  autoFocus?: boolean;
}

export function ManualBarcodeForm({
  onSubmit,
  onChangeText,
  isLoading,
  autoFocus,
}: ManualBarcodeFormProps): ReactElement {
  const { t } = useTranslation('scan');
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setProblem(undefined);
    onChangeText?.(nextText);
  }

  function submitText(): void {
    const barcode = parseBarcode(text);
    if (barcode.isValid || barcode.problem === 'barcodeInStore') onSubmit(barcode);
    else setProblem(barcode.problem);
  }

  return (
    <Stack>
      <TextField
        label={t('manualEntry.label')}
        placeholder={t('manualEntry.placeholder')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        error={getValidationMessage(problem)}
        keyboardType="number-pad"
        selectTextOnFocus
        autoFocus={autoFocus}
      />
      <Button label={t('manualEntry.submit')} isLoading={isLoading} onPress={submitText} />
    </Stack>
  );
}
