import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one uuid for the life of a form, so that resubmitting after a lost response creates no duplicate. */
export function useNewId(): string {
  const [id] = useState(() => randomUUID());
  return id;
}
