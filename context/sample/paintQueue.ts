type Job = () => void;

/** Jobs that come in several frames within this time are a stream, as in a scroll. */
const STREAM_GAP_MS = 150;
/** Later in a frame than this, a job would cost the next one. */
const LATEST_START_MS = 10;
/** On a slow device no frame has time left, and samples must still come. */
const MOST_FRAMES_SKIPPED = 2;

/**
 * Runs jobs after a paint, those of the latest frame first. Jobs that come together run in batches of the
 * given length. In a stream every frame counts, so one job runs, and only where its frame has time left.
 */
export function createPaintQueue({ batchMs }: { batchMs: number }) {
  const arrivals = new Set<Job>();
  let waiting = new Set<Job>();
  let isScheduled = false;
  let arrivedAt = -Infinity;
  let isStream = false;
  let framesSkipped = 0;

  function runFor(ms: number) {
    const deadline = performance.now() + ms;
    for (const job of waiting) {
      waiting.delete(job);
      job();
      if (performance.now() >= deadline) break;
    }
    framesSkipped = 0;
  }

  function afterPaint(frameStart: number) {
    isStream = frameStart - arrivedAt < STREAM_GAP_MS && (isStream || arrivals.size > 0);
    if (arrivals.size > 0) arrivedAt = frameStart;
    waiting = new Set([...arrivals, ...waiting]);
    arrivals.clear();

    const hasTime = performance.now() - frameStart < LATEST_START_MS;
    if (!isStream) runFor(batchMs);
    else if (hasTime || ++framesSkipped > MOST_FRAMES_SKIPPED) runFor(0);
    isScheduled = false;
    if (waiting.size + arrivals.size > 0) schedule();
  }

  function schedule() {
    if (!isScheduled) requestAnimationFrame((frameStart) => setTimeout(() => afterPaint(frameStart)));
    isScheduled = true;
  }

  /** Gives a function that takes the job back. */
  return function enqueue(job: Job) {
    arrivals.add(job);
    schedule();
    return () => void (arrivals.delete(job) || waiting.delete(job));
  };
}
