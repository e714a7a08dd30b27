import { z } from 'zod';
import { defineContract } from '../contracts';
import { nutritionFactsSchema } from '../nutrition';

export const LABEL_IMAGE_LIMITS = { maxBytes: 5_000_000, maxPixels: 25_000_000 };

const labelPanelSchema = z.enum(['ingredients', 'nutrition']);
export type LabelPanel = z.infer<typeof labelPanelSchema>;

const labelReadingSchema = z.object({
  /**
   * The ingredient section without its heading, or all the text of the photo when
   * `isSectionFound` is false. Empty when the requested panel is `nutrition`.
   */
  ingredientsText: z.string(),
  isSectionFound: z.boolean(),
  /** null when no value was read, and when the requested panel is `ingredients`. */
  nutritionFacts: nutritionFactsSchema.nullable(),
});
export type LabelReading = z.infer<typeof labelReadingSchema>;

export const readLabelContract = defineContract({
  name: 'readLabel',
  request: z.object({ imageBase64: z.string(), panel: labelPanelSchema }),
  response: labelReadingSchema,
  timeoutSeconds: 60,
});
