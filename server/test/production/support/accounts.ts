import { generatePhone, readLatestCode } from '../../support/accounts.ts';
import { getSuccessBody } from '../../support/api-client.ts';

/** Signs up by SMS code, because the production server has no development routes. */
export async function signUpResident(deployment, anonymousClient) {
  const phone = generatePhone();
  await getSuccessBody(anonymousClient.post('/auth/request-code', { phone }));
  const { token } = await getSuccessBody(
    anonymousClient.post('/auth/verify', { phone, code: readLatestCode(deployment, phone) }),
  );
  const apiClient = anonymousClient.withHeaders({ authorization: `Bearer ${token}` });
  const user = await getSuccessBody(
    apiClient.post('/me/onboarding', {
      displayName: '김하늘',
      role: 'resident',
      hasAcceptedTerms: true,
    }),
  );
  return { ...user, token, apiClient };
}

/** Creates an operator with the command of docs/operations.md, and signs in with its password. */
export async function createFirstOperator(deployment, anonymousClient) {
  const email = 'first@holgabun.example';
  const phone = generatePhone();
  const { stdout } = await deployment.runScript('operator:create', [
    '--email',
    email,
    '--name',
    '운영자',
    '--phone',
    phone,
  ]);
  const credentials = { email, password: stdout.trim().split(' ').at(-1) };

  await getSuccessBody(anonymousClient.post('/operator/auth/request-code', credentials));
  const response = await anonymousClient.post('/operator/auth/verify', {
    ...credentials,
    code: readLatestCode(deployment, phone),
  });
  const setCookie = response.headers.get('set-cookie');
  return { setCookie, apiClient: anonymousClient.withHeaders({ cookie: setCookie.split(';')[0] }) };
}

export function createSofaFee(operator) {
  const feeItem = {
    districtCode: '11680',
    category: '가구류',
    itemName: '쇼파',
    sizeLabel: '3인용',
    feeKrw: 7000,
  };
  return getSuccessBody(operator.apiClient.post('/operator/fee-items', feeItem));
}
