import { useEffect, useRef } from 'react';
import { explain, failedAs } from './api/failure';
import { showToast } from './toasts';

/** Reports a failed save in a toast where the place that would have shown it has been left meanwhile. */
export function useLateFailure(): (error: unknown) => void {
  const gone = useRef(false);
  useEffect(() => {
    gone.current = false;
    return () => {
      gone.current = true;
    };
  }, []);

  return (error) => {
    if (!gone.current || failedAs(error, 'signed_out')) return;
    showToast({ type: 'error', title: 'Your last change was not confirmed', body: explain(error) });
  };
}
