import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one id for the component's lifetime, so that a repeated submit writes one document. */
export function useClientId(): string {
  const [id] = useState(() => randomUUID());
  return id;
}
