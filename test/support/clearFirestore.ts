import { getPort } from '../../dev/emulatorSettings';

export async function clearFirestore(projectId: string): Promise<void> {
  const url = `http://127.0.0.1:${getPort('firestore')}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing projectId=${projectId} returned ${response.status}.`);
}
