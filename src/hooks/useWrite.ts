import { useCallback, useState } from 'react';

type Write = {
  /** Runs `write`. If it throws, `retryWrite` is set until a write succeeds. */
  runWrite: (write: () => void) => void;
  /** Pass this to `WriteErrorBanner`. */
  retryWrite: (() => void) | null;
};

export function useWrite(): Write {
  const [failure, setFailure] = useState<{ write: () => void } | null>(null);

  const runWrite = useCallback((write: () => void) => {
    try {
      write();
      setFailure(null);
    } catch (error) {
      console.warn('Write failed:', error);
      setFailure({ write });
    }
  }, []);

  return { runWrite, retryWrite: failure && (() => runWrite(failure.write)) };
}
