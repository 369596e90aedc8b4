import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

type Write = {
  /** Runs `write`. If it throws, `retryWrite` is set. */
  runWrite: (write: () => void) => void;
  /** Pass this to `WriteErrorBanner`. */
  retryWrite: (() => void) | null;
  /** Call this when the input of the failed write changes, which makes its retry stale. */
  clearFailure: () => void;
};

export function useWrite(): Write {
  const [failure, setFailure] = useState<{ write: () => void } | null>(null);
  const clearFailure = useCallback(() => setFailure(null), []);

  // Another screen can change the data that the failed write captured.
  useFocusEffect(useCallback(() => clearFailure, [clearFailure]));

  const runWrite = useCallback((write: () => void) => {
    try {
      write();
      setFailure(null);
    } catch (error) {
      console.warn('Write failed:', error);
      setFailure({ write });
    }
  }, []);

  return { runWrite, retryWrite: failure && (() => runWrite(failure.write)), clearFailure };
}
