import { useState } from 'react';

/** The value of the first render. A refetch replaces a record, but not what its open form shows. */
export function useInitialValue<Value>(value: Value): Value {
  const [initialValue] = useState(value);
  return initialValue;
}
