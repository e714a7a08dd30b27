import { AppError } from '@fuelmark/domain/errors';
import { MAX_PROGRAM_COUNT, type Program, type ProgramContent } from '@fuelmark/domain/programs';
import { type Assignment, isValidStartDate, MAX_CLIENT_COUNT } from '@fuelmark/domain/trainers';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { CallContext } from '../platform/callable';
import { getUserReference, requireData } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getClientLinks, getLinkReference, getPrograms, requireActiveLink } from './collections';

/** Throws if another trainer has a program with `programId`. The document may be missing. */
async function readOwnProgram(
  transaction: Transaction,
  trainerId: string,
  programId: string,
): Promise<DocumentSnapshot<Program>> {
  const snapshot = await transaction.get(getPrograms().doc(programId));
  if (snapshot.exists && snapshot.get('trainerId') !== trainerId) {
    throw new AppError('permissionDenied', 'The program’s trainerId is not the caller.');
  }
  return snapshot;
}

async function assertBelowProgramLimit(transaction: Transaction, trainerId: string): Promise<void> {
  const programs = await transaction.get(getPrograms().where('trainerId', '==', trainerId).count());
  if (programs.data().count >= MAX_PROGRAM_COUNT) {
    throw new AppError('programLimitReached', `The caller has ${MAX_PROGRAM_COUNT} programs.`, {
      limit: MAX_PROGRAM_COUNT,
    });
  }
}

export async function saveProgram({
  user,
  input,
  now,
}: CallContext<ProgramContent>): Promise<void> {
  await runSerializedTransaction(getUserReference(user.id), async (transaction) => {
    const stored = await readOwnProgram(transaction, user.id, input.id);
    if (!stored.exists) await assertBelowProgramLimit(transaction, user.id);
    transaction.set(stored.ref, { ...input, trainerId: user.id, updatedAt: now });
  });
}

export async function deleteProgram({
  user,
  input,
}: CallContext<{ programId: string }>): Promise<void> {
  await runSerializedTransaction(getUserReference(user.id), async (transaction) => {
    const stored = await readOwnProgram(transaction, user.id, input.programId);
    const assignedLinks = await transaction.get(
      getClientLinks().where('assignment.programId', '==', input.programId).limit(MAX_CLIENT_COUNT),
    );
    for (const { ref } of assignedLinks.docs) transaction.update(ref, { assignment: null });
    transaction.delete(stored.ref);
  });
}

/** Changes every link of `clientIds`, or none. */
export async function assignProgram({
  user,
  input: { clientIds, assignment },
  now,
}: CallContext<{ clientIds: string[]; assignment: Assignment | null }>): Promise<void> {
  if (assignment && !isValidStartDate(assignment.startDate, now)) {
    throw new AppError('startDateOutOfRange', `startDate=${assignment.startDate} is out of range.`);
  }
  await runSerializedTransaction(getUserReference(user.id), async (transaction) => {
    if (assignment) requireData(await readOwnProgram(transaction, user.id, assignment.programId));
    const links = await transaction.getAll(
      ...clientIds.map((clientId) => getLinkReference({ trainerId: user.id, clientId })),
    );
    for (const link of links) {
      requireActiveLink(link);
      transaction.update(link.ref, { assignment });
    }
  });
}
