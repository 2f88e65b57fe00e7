import { useRef, useState } from 'react';

interface BlockingTask {
  isBusy: boolean;
  /** Does nothing while another task is running. */
  runTask: (task: () => void | Promise<void>) => Promise<void>;
}

/** Runs work that blocks the JavaScript thread, after the busy state has been drawn. */
export function useBlockingTask(): BlockingTask {
  const [isBusy, setIsBusy] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runTask(task: () => void | Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    await waitForPaint()
      .then(task)
      .finally(() => {
        isRunningRef.current = false;
        setIsBusy(false);
      });
  }
  return { isBusy, runTask };
}

/** The first callback runs before the next frame is drawn, and the second one after it. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}
