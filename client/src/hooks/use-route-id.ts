import { idSchema } from '@holgabun/contracts/common/fields';
import { useLocalSearchParams } from 'expo-router';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/**
 * Returns the `[id]` parameter. A link can carry any text, and the id becomes part of an API path,
 * so anything but a UUID is replaced by an id that no record has.
 */
export function useRouteId(): string {
  const { id } = useLocalSearchParams();
  return idSchema.catch(NIL_UUID).parse(id);
}
