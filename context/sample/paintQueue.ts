interface Budget {
  /** While new jobs keep coming, as in a scroll, every frame counts. */
  busyMs: number;
  quietMs: number;
}

/** Runs jobs after a paint: one between two paints, and more for as long as the budget lasts. */
export function createPaintQueue({ busyMs, quietMs }: Budget) {
  const waiting = new Set<() => void>();
  let isScheduled = false;
  let isBusy = false;

  function runSome() {
    const deadline = performance.now() + (isBusy ? busyMs : quietMs);
    isBusy = false;
    for (const job of waiting) {
      waiting.delete(job);
      job();
      if (performance.now() >= deadline) break;
    }
    isScheduled = false;
    schedule();
  }

  function schedule() {
    if (isScheduled || waiting.size === 0) return;
    isScheduled = true;
    requestAnimationFrame(() => setTimeout(runSome));
  }

  /** Gives a function that takes the job back. */
  return function enqueue(job: () => void) {
    waiting.add(job);
    isBusy = true;
    schedule();
    return () => void waiting.delete(job);
  };
}
