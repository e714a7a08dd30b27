import { z } from 'zod';
import { typedBarcodeSchema } from '../barcodes';
import { priceTextSchema, toPriceText } from '../money';
import { createDecimalTextSchema } from '../numbers';
import { type Offer, offerSchema } from './listing';

export const offerFormSchema = offerSchema.extend({
  price: priceTextSchema,
  stock: createDecimalTextSchema(offerSchema.shape.stock),
});
type OfferForm = z.input<typeof offerFormSchema>;

export function getDefaultCheckoutUrl(productId: string): string {
  return `/checkout/${productId}`;
}

export function toOfferForm(productId: string, offer: Offer | null): OfferForm {
  if (!offer) {
    return { price: '', currency: 'USD', stock: '', checkoutUrl: getDefaultCheckoutUrl(productId) };
  }
  const { price, currency, stock, checkoutUrl } = offer;
  return { price: toPriceText(price), currency, stock: String(stock), checkoutUrl };
}

/** The barcode of a product that an admin creates. Empty text becomes null. */
export const optionalBarcodeFormSchema = z.object({
  barcode: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(typedBarcodeSchema.transform(([key]) => key).nullable()),
});
