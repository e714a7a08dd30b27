import type { SeedUsers } from './accounts';

export async function seedDirectory(_users: SeedUsers): Promise<void> {}
