import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { useAccountStore } from '../context/auth-context';
import { writeStoredValue } from '../store/account-store';

/** State of the signed-in account that survives a restart. A value that fails `schema` is undefined. */
export function useStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): [Value | undefined, (value: Value | undefined) => void] {
  const store = useAccountStore();
  const storedValue = useStore(store, (values) => values[key]);
  const value = useMemo(() => schema.safeParse(storedValue).data, [schema, storedValue]);
  const setValue = useCallback(
    (newValue: Value | undefined) => writeStoredValue(store, key, newValue),
    [store, key],
  );
  return [value, setValue];
}
