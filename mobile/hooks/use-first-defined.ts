import { useState } from 'react';

/** Keeps the first `value` that is not undefined, for as long as the component is mounted. */
export function useFirstDefined<TValue>(value: TValue | undefined): TValue | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);
  return firstValue ?? value;
}
