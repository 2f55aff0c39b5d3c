import { useSearchParams } from 'next/navigation';
import { z } from 'zod';

type UrlParamState<Value> = [value: Value, setValue: (value: string | undefined) => void];

/** State in the query string. A value that fails `schema` reads as undefined. */
export function useUrlParam<Value>(
  name: string,
  schema: z.ZodType<Value>,
): UrlParamState<Value | undefined> {
  const searchParams = useSearchParams();

  function setValue(value: string | undefined): void {
    const url = new URL(window.location.href);
    if (value) {
      url.searchParams.set(name, value);
    } else {
      url.searchParams.delete(name);
    }
    window.history.pushState(null, '', url);
  }

  return [schema.safeParse(searchParams.get(name)).data, setValue];
}
