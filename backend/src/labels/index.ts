import { AppError } from '@fuelmark/domain/errors';
import { LABEL_IMAGE_LIMITS, readLabelContract } from '@fuelmark/domain/labels';
import { defineCallable, type FunctionMap } from '../platform/callable';
import { runWithAiUsage } from '../platform/rateLimit';
import type { LabelReader } from './labelReader';

export { type LabelReader, ocrLabelReader } from './labelReader';

export interface LabelDependencies {
  labelReader: LabelReader;
}

function decodeUpload(imageBase64: string): Buffer {
  const imageBytes = Buffer.from(imageBase64, 'base64');
  const { maxBytes } = LABEL_IMAGE_LIMITS;
  if (imageBytes.length > maxBytes) {
    throw new AppError(
      'labelImageTooLarge',
      `imageBase64 has byteCount=${imageBytes.length}, above maxBytes=${maxBytes}.`,
    );
  }
  return imageBytes;
}

export function createLabelFunctions({ labelReader }: LabelDependencies): FunctionMap {
  return {
    readLabel: defineCallable(
      readLabelContract,
      { access: 'member', memory: '2GiB', concurrency: 1 },
      async ({ input, user }) => {
        const imageBytes = decodeUpload(input.imageBase64);
        return runWithAiUsage(user.id, 'label', () =>
          labelReader.readLabel(imageBytes, input.panel),
        );
      },
    ),
  };
}
