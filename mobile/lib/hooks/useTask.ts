import { useRef, useState } from 'react';

export interface Task {
  isRunning: boolean;
  error: Error | null;
  /** Does nothing while other work is still running. */
  run(work: () => Promise<unknown>): Promise<void>;
}

/** The state of something that the learner waits for, such as signing in. */
export function useTask(): Task {
  const [state, setState] = useState<Omit<Task, 'run'>>({ isRunning: false, error: null });
  const isBusy = useRef(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setState({ isRunning: true, error: null });
    const error = await work().then(
      () => null,
      (failure: Error) => failure,
    );
    setState({ isRunning: false, error });
    isBusy.current = false;
  }

  return { ...state, run };
}
