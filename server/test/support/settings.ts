import { signInOperator } from './accounts.ts';
import { getSuccessBody } from './api-client.ts';

export async function updateSettings(testContext, changes) {
  const operator = await signInOperator(testContext);
  return getSuccessBody(operator.apiClient.patch('/operator/settings', changes));
}
