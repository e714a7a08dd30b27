import { getAuth } from 'firebase-admin/auth';
import { connectAdminSdk } from '../connectAdminSdk';
import { seedAccounts, type SeedUsers } from './accounts';
import { seedAdmin } from './admin';
import { seedCommunity } from './community';
import { seedDirectory } from './directory';
import { seedMarket } from './market';
import { seedMealPlans } from './mealPlans';
import { seedMeals } from './meals';
import { seedProducts } from './products';
import { seedSettings } from './settings';
import { seedTrainers } from './trainers';
import { seedWorkouts } from './workouts';

export async function seedSampleData(): Promise<SeedUsers> {
  const users = await seedAccounts();
  await seedProducts(users);
  await seedMeals(users);
  await seedWorkouts(users);
  await seedMealPlans(users);
  await seedCommunity(users);
  await seedDirectory(users);
  await seedMarket(users);
  await seedTrainers(users);
  await seedAdmin(users);
  await seedSettings(users);
  return users;
}

/** Fills the emulators with sample data, unless they have accounts already. */
export async function seedEmulators(): Promise<void> {
  connectAdminSdk();
  if ((await getAuth().listUsers(1)).users.length > 0) return;
  console.log('Adding sample data');
  await seedSampleData();
}
