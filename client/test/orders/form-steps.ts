import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from '../support';

export async function addItem(label: string) {
  await typeText('품목 검색', label);
  await pressControl(`${label} 담기`);
}

export async function goToPutOutStep() {
  await pressControl('다음');
  await screen.findByText('언제, 어디에 내놓을까요?');
}

export async function goToReviewStep() {
  await goToPutOutStep();
  await pressControl('다음');
  await screen.findByText('합계');
}
