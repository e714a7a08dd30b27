/** What QueryView needs. A TanStack query result satisfies it. */
export interface Loadable<Data> {
  /** undefined until the first result. */
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** What PagedList needs. */
export interface Paged<Item> extends Loadable<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}
