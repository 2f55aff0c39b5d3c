import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { StepIndicator } from '../../src/components/ui';
import { getAccountValuesKey } from '../../src/config/storage-keys';
import { createResident, device, pressControl, renderApp, type TestAccount } from '../support';
import type { CreationForm } from './form-cases';

export function writeAccountValues({ user }: TestAccount, state: object) {
  return AsyncStorage.setItem(getAccountValuesKey(user.id), JSON.stringify({ state, version: 0 }));
}

export async function openDraft({ name, path, values }: CreationForm, overrides = {}) {
  const account = await createResident();
  const draft = { version: 1, values: { ...values, addressId: account.address.id, ...overrides } };
  await writeAccountValues(account, { [`draft/${name}`]: draft });
  await renderApp({ account, url: `${path}/new` });
}

export async function openDictionaryEntry(name: string) {
  const account = await createResident();
  const entryId = await account.api.findId(`/dictionary?q=${name}`);
  await renderApp({ account, url: `/dictionary/${entryId}` });
}

export async function goToStep(stepIndex: number) {
  for (let index = 1; index <= stepIndex; index += 1) {
    await pressControl('다음');
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(StepIndicator).props.currentIndex).toBe(index),
    );
  }
}

export function listConfirmationTitles() {
  return device.confirmAction.mock.calls.map(([{ title }]) => title);
}
