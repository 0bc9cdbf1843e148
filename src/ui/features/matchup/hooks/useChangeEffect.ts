import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` after a render in which `value` changed, but not after the first render. */
export function useChangeEffect(value: string | number, onChange: () => void): void {
  const previousValueRef = useRef(value);
  const notifyChange = useEffectEvent(onChange);

  useEffect(() => {
    if (previousValueRef.current !== value) {
      previousValueRef.current = value;
      notifyChange();
    }
  }, [value]);
}
