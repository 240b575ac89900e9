import { useEffect, useState } from 'react';

export type Loaded<T> = T | 'loading' | 'failed';

/** Runs `load` whenever it changes, unless its result is `known`. What an earlier one gave is never shown. */
export function useLoaded<T>(load: () => Promise<T>, known?: T): Loaded<T> {
  const [outcome, setOutcome] = useState<{ load: typeof load; value: Loaded<T> }>();

  useEffect(() => {
    if (known) return;
    let isCurrent = true;
    const settle = (value: Loaded<T>) => isCurrent && setOutcome({ load, value });
    load().then(settle, () => settle('failed'));
    return () => {
      isCurrent = false;
    };
  }, [load, known]);

  return known ?? (outcome?.load === load ? outcome.value : 'loading');
}
