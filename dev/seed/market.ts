import type { SeedUsers } from './accounts';

export async function seedMarket(_users: SeedUsers): Promise<void> {}
