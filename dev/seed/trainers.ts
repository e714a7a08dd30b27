import type { SeedUsers } from './accounts';

export async function seedTrainers(_users: SeedUsers): Promise<void> {}
