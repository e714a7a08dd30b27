import { createSupportFunctions } from '@fuelmark/backend/src/support';
import { closeSupportTicketContract, submitSupportTicketContract } from '@fuelmark/domain/support';
import { ADMIN, createInvoker, createUser, readCollection } from '../support/functions';

const invokeCallable = createInvoker(createSupportFunctions());
const TICKET = { id: 'ticket', message: 'Help', appVersion: '1.0.0' };

test('a suspended member can contact support', async () => {
  await invokeCallable(
    submitSupportTicketContract,
    await createUser({ isSuspended: true }),
    TICKET,
  );
  expect(await readCollection('supportTickets')).toMatchObject([{ ...TICKET, status: 'open' }]);
});

test('concurrent repeats of a request store one ticket', async () => {
  const author = await createUser();
  await Promise.all([1, 2].map(() => invokeCallable(submitSupportTicketContract, author, TICKET)));
  expect(await readCollection('supportTickets')).toHaveLength(1);
});

test("a ticket id cannot overwrite another member's ticket", async () => {
  const author = await createUser();
  await invokeCallable(submitSupportTicketContract, author, TICKET);
  await invokeCallable(submitSupportTicketContract, await createUser(), TICKET);
  expect(await readCollection('supportTickets')).toMatchObject([{ userId: author.id }]);
});

test('closing a ticket twice records one audit entry', async () => {
  const admin = await createUser(ADMIN);
  await invokeCallable(submitSupportTicketContract, await createUser(), TICKET);
  await invokeCallable(closeSupportTicketContract, admin, { ticketId: TICKET.id });
  await invokeCallable(closeSupportTicketContract, admin, { ticketId: TICKET.id });
  expect(await readCollection('auditLog')).toMatchObject([{ action: 'closeTicket' }]);
});
