import type { SeedUsers } from './accounts';

export async function seedMealPlans(_users: SeedUsers): Promise<void> {}
