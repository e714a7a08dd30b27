import type { LabelPanel, LabelReading } from '@fuelmark/domain/labels';

export interface LabelReader {
  /** Throws `labelImageBlank`, `labelImageCorrupt` or `labelImageTooLarge` for an unusable image. */
  readLabel(imageBytes: Buffer, panel: LabelPanel): Promise<LabelReading>;
}

/** Loads the OCR engine on first use, so that the other functions start without it. */
export const ocrLabelReader: LabelReader = {
  async readLabel(imageBytes, panel) {
    // ONNX Runtime reads this variable when it loads.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    const { readLabelImage } = await import('./readLabelImage');
    return readLabelImage(imageBytes, panel);
  },
};
