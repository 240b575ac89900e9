import { useEffect, useState } from 'react';

export type Loaded<T> = T | 'loading' | 'failed';

/** Starts a job. If that is later, it gives a function that cancels the job. */
export type Schedule = (job: () => void) => (() => void) | void;

const atOnce: Schedule = (job) => job();

/** Runs `load` whenever it changes, unless its result is `known`. What an earlier one gave is never shown. */
export function useLoaded<T>(load: () => Promise<T>, known?: T, schedule: Schedule = atOnce): Loaded<T> {
  const [outcome, setOutcome] = useState<{ load: typeof load; value: Loaded<T> }>();

  useEffect(() => {
    if (known) return;
    let isCurrent = true;
    const settle = (value: Loaded<T>) => isCurrent && setOutcome({ load, value });
    const cancel = schedule(() => void load().then(settle, () => settle('failed')));
    return () => {
      isCurrent = false;
      cancel?.();
    };
  }, [load, known, schedule]);

  return known ?? (outcome?.load === load ? outcome.value : 'loading');
}
