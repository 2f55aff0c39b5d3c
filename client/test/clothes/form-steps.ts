import { screen } from '@testing-library/react-native';
import { pickDate, PICKUP_DATE, pressControl, typeText } from '../support';

/** The donation form has the same second step. */
export async function fillPickupStep() {
  await pressControl('다음');
  await screen.findByText(/테헤란로 152/);
  await pickDate('수거일', PICKUP_DATE);
}

export async function fillClothesForm() {
  await typeText('예상 무게', '15');
  await fillPickupStep();
}
