import { useEffect, useReducer } from 'react';
import { useClock } from '.';

/** The present time. The component is redrawn at least every `millis`. */
export function useNow(millis: number): Date {
  const now = useClock();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, millis);
    return () => clearInterval(timer);
  }, [millis]);
  return now();
}
