import { FieldRuleError } from '../../platform/http/api-error.ts';

// A zxcvbn score of 3 stands for at least 10^8 guesses.
const MIN_PASSWORD_SCORE = 3;
// The estimate blocks the event loop for a time that grows faster than the length.
const MAX_SCORED_LENGTH = 64;

/** `accountValues` are the email, name and phone number, which an attacker would try first. */
export async function assertStrongPassword(
  password: string,
  accountValues: string[],
): Promise<void> {
  // Imported on first use, because most processes never need the word lists in memory.
  const { zxcvbn, zxcvbnOptions } = await import('@zxcvbn-ts/core');
  const { adjacencyGraphs, dictionary } = await import('@zxcvbn-ts/language-common');
  zxcvbnOptions.setOptions({ dictionary, graphs: adjacencyGraphs });

  const { score } = zxcvbn(password.slice(0, MAX_SCORED_LENGTH), ['holgabun', ...accountValues]);
  if (score < MIN_PASSWORD_SCORE) {
    throw new FieldRuleError(
      'password',
      'PASSWORD_TOO_WEAK',
      `password must have a zxcvbn score of at least ${MIN_PASSWORD_SCORE}, received ${score}`,
    );
  }
}
