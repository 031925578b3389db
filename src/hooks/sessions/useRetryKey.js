import { useState } from 'react';
import { v4 as uuid } from 'uuid';

/** An Idempotency-Key that stays the same for one choice, so a lost answer cannot book twice. */
export const useRetryKey = choice => {
  const [visit] = useState(() => uuid());
  return `${visit}/${choice}`;
};
