import type { SeedUsers } from './accounts';

export async function seedMeals(_users: SeedUsers): Promise<void> {}
