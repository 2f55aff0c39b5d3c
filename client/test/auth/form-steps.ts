import { screen } from '@testing-library/react-native';
import { getLatestSmsCode, pressControl, typeText } from '../support';

export async function requestCode(phone: string) {
  await typeText('휴대폰 번호', phone);
  await pressControl('인증번호 받기');
  await screen.findByLabelText('인증번호');
  return getLatestSmsCode(phone);
}

export async function signIn(phone: string) {
  await typeText('인증번호', await requestCode(phone));
}
