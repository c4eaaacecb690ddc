import { useRef, useState } from 'react';

type Task = {
  /** Runs the work unless some is already running. A rejection becomes `failure`. */
  run: (work: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  failure?: string;
};

/** For a button that waits on a service. */
export function useTask(): Task {
  const [state, setState] = useState<Omit<Task, 'run'>>({ busy: false });
  const running = useRef(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    const failure = await work().then(
      () => undefined,
      (error: unknown) => (error as Error).message,
    );
    running.current = false;
    setState({ busy: false, failure });
  }

  return { ...state, run };
}
