/** A USDA food under a plain name. The first of `gramsByPortion` is its default portion. */
export type Staple = readonly [
  usdaNumber: string,
  name: string,
  gramsByPortion: Readonly<Record<string, number>>,
  keywords?: string,
];
