import { submitSupportTicket } from '@fuelmark/backend/src/support/tickets';
import { HOUR_MS } from '@fuelmark/domain/dates';
import type { SeedUsers } from './accounts';

export async function seedSettings({ pro }: SeedUsers): Promise<void> {
  await submitSupportTicket({
    input: {
      id: 'sample-ticket',
      message: 'My steps stopped updating after I changed phones. Do I need to connect again?',
      appVersion: '1.0.0 (android 35)',
    },
    user: pro,
    now: Date.now() - 3 * HOUR_MS,
  });
}
