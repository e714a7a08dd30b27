import { closeSupportTicketContract, submitSupportTicketContract } from '@fuelmark/domain/support';
import { defineCallable, type FunctionMap } from '../platform/callable';
import { closeSupportTicket, submitSupportTicket } from './tickets';

export function createSupportFunctions(): FunctionMap {
  return {
    submitSupportTicket: defineCallable(
      submitSupportTicketContract,
      { access: 'member' },
      submitSupportTicket,
    ),
    closeSupportTicket: defineCallable(
      closeSupportTicketContract,
      { access: 'admin' },
      closeSupportTicket,
    ),
  };
}
