import { useEffect, useState } from 'react';
import { useStores } from './useStores';

/**
 * Follows a drag: runs one `draw` at a time, skips those that were overtaken, and keeps the last
 * result until the next is ready.
 */
export function useLatestResult<T>(draw: () => Promise<T | null>): T | null {
  const { toasts } = useStores();
  const [running, setRunning] = useState({ draw });
  const [finished, setFinished] = useState<{ run: typeof running; result: T | null }>();
  if (finished?.run === running && running.draw !== draw) setRunning({ draw });

  useEffect(() => {
    running
      .draw()
      .catch(() => {
        toasts.show("Couldn't draw the font at these values");
        return null;
      })
      .then((result) => setFinished({ run: running, result }));
  }, [running, toasts]);

  return finished?.result ?? null;
}
