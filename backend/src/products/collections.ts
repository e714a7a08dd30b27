import type { Product, ProductCorrection, RescoringJob } from '@fuelmark/domain/products';
import { getCollection, type TypedCollection } from '../platform/firestore';

/** Stored apart from the product, under its id, because every member can read a product. */
interface ProductCreator {
  id: string;
  createdBy: string;
  labelPhotoKey: string | null;
  createdAt: number;
}

/** Keeps an import from restoring a product that an admin removed. */
interface RemovedProduct {
  id: string;
  removedAt: number;
}

export function getProducts(): TypedCollection<Product> {
  return getCollection('products');
}

export function getProductCreators(): TypedCollection<ProductCreator> {
  return getCollection('productCreators');
}

export function getRemovedProducts(): TypedCollection<RemovedProduct> {
  return getCollection('removedProducts');
}

export function getCorrections(): TypedCollection<ProductCorrection> {
  return getCollection('productCorrections');
}

export function getRescoringJobs(): TypedCollection<RescoringJob> {
  return getCollection('rescoringJobs');
}
