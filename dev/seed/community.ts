import type { SeedUsers } from './accounts';

export async function seedCommunity(_users: SeedUsers): Promise<void> {}
