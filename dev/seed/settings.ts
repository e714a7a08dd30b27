import type { SeedUsers } from './accounts';

export async function seedSettings(_users: SeedUsers): Promise<void> {}
