export * from './gtin';
export * from './parseBarcode';
