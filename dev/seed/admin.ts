import type { SeedUsers } from './accounts';

export async function seedAdmin(_users: SeedUsers): Promise<void> {}
