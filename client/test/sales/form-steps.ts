import { screen } from '@testing-library/react-native';
import { pressControl, selectOption, typeText } from '../support';

export async function completeItemStep() {
  await selectOption('품목', '건조기');
  await typeText('사용 기간', '4');
  await pressControl('다음');
}

export async function fillListingForm() {
  await completeItemStep();
  await pressControl('앨범에서 고르기');
  await screen.findByLabelText('사진 1 삭제');
  await pressControl(/^B급/);
  await pressControl('다음');
  await screen.findByText(/테헤란로 152/);
}
