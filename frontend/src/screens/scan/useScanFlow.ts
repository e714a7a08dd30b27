import { type BarcodeKeys, parseBarcode, type ParsedBarcode } from '@fuelmark/domain/barcodes';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { hasOpenSheet } from '../../components/ui';
import { useHaptics } from '../../hooks/app/useHaptics';
import { useBarcodeLookupMutation } from '../../hooks/scan/useBarcodeLookup';
import type { MealTarget } from '../../navigation/params/meals';
import { useAppNavigation } from '../../navigation/routes';

/** A package is often still in view when its result closes, and must not open it again at once. */
const RESCAN_DELAY_MS = 2500;

type ScanPrompt =
  { type: 'manualEntry' | 'inStoreCode' } | { type: 'lookupFailed'; barcodeKeys: BarcodeKeys };

export interface ScanFlow {
  prompt: ScanPrompt | null;
  isLookingUp: boolean;
  handleCameraResult: (result: { data?: string; type: string }) => void;
  submitBarcode: (barcode: ParsedBarcode) => void;
  openManualEntry: () => void;
  closePrompt: () => void;
}

/** Takes a scanned or typed barcode to its product, to the label flow or to a prompt. */
export function useScanFlow(mealTarget?: MealTarget): ScanFlow {
  const navigation = useAppNavigation();
  const playHaptic = useHaptics();
  const lookup = useBarcodeLookupMutation();
  const [prompt, setPrompt] = useState<ScanPrompt | null>(null);
  // A ref, because the camera reports many frames before a state update would render.
  const cameraRef = useRef({ isPaused: false, lastData: '', resumedAt: 0 });

  const resumeCamera = useCallback(() => {
    cameraRef.current.isPaused = false;
    cameraRef.current.resumedAt = Date.now();
  }, []);
  useFocusEffect(resumeCamera);

  function submitBarcode(barcode: ParsedBarcode): void {
    cameraRef.current.isPaused = true;
    setPrompt(barcode.isValid ? null : { type: 'inStoreCode' });
    if (!barcode.isValid) return;
    const barcodeKeys = barcode.keys;
    lookup.mutate(barcodeKeys, {
      onError: () => navigation.isFocused() && setPrompt({ type: 'lookupFailed', barcodeKeys }),
      onSuccess: (product) => {
        if (!navigation.isFocused()) return;
        if (!product) navigation.navigate('AddProduct', { barcodeKeys, mealTarget });
        else if (mealTarget) navigation.popTo('LogMeal', { ...mealTarget, productId: product.id });
        else navigation.navigate('ProductDetail', { productId: product.id });
      },
    });
  }

  return {
    prompt,
    isLookingUp: lookup.isPending,
    submitBarcode,
    handleCameraResult({ data, type }) {
      const { isPaused, lastData, resumedAt } = cameraRef.current;
      const isRepeated = data === lastData && Date.now() - resumedAt < RESCAN_DELAY_MS;
      if (!data || isPaused || isRepeated || hasOpenSheet()) return;
      const barcode = parseBarcode(data, type);
      const isMisread = !barcode.isValid && barcode.problem !== 'barcodeInStore';
      if (isMisread) return;
      cameraRef.current.lastData = data;
      playHaptic('success');
      submitBarcode(barcode);
    },
    openManualEntry: () => setPrompt({ type: 'manualEntry' }),
    closePrompt() {
      setPrompt(null);
      resumeCamera();
    },
  };
}
