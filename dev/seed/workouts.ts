import type { SeedUsers } from './accounts';

export async function seedWorkouts(_users: SeedUsers): Promise<void> {}
