import type { SeedUsers } from './accounts';

export async function seedProducts(_users: SeedUsers): Promise<void> {}
