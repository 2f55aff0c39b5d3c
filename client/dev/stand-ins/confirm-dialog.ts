import type { Confirmation } from '../../src/services/device/confirm-dialog';

export async function confirmAction({ title, message }: Confirmation): Promise<boolean> {
  return window.confirm(`${title}\n\n${message}`);
}
