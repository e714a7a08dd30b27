import { pressControl } from '../../support/app';

export async function pressGenerateCard() {
  await pressControl('Train', 'tab');
  await pressControl('Generate a workout');
}
