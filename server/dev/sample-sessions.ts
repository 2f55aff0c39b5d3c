import type { Session } from '@holgabun/contracts/identity/auth';
import type { OnboardingRequest } from '@holgabun/contracts/identity/users';
import type { INestApplicationContext } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { AuthService } from '../src/identity/auth/auth.service.ts';
import { OperatorEntity } from '../src/identity/operators/operator.entity.ts';
import { OperatorSessionsService } from '../src/identity/operators/operator-sessions.service.ts';
import { OperatorsService } from '../src/identity/operators/operators.service.ts';
import { UsersService } from '../src/identity/users/users.service.ts';
import { SAMPLE_OPERATOR } from './sample-accounts.ts';

export interface UserProfile extends Omit<OnboardingRequest, 'hasAcceptedTerms'> {
  phone: string;
}

/** Signs in without an SMS code. A new account is onboarded with the profile's name and role. */
export async function signInUser(
  application: INestApplicationContext,
  profile: UserProfile,
): Promise<Session> {
  const { phone, displayName, role } = profile;
  const { token, user } = await application.get(AuthService).startSession(phone);
  if (user.isOnboarded) {
    return { token, user };
  }
  const onboarding = { displayName, role, hasAcceptedTerms: true };
  return {
    token,
    user: await application.get(UsersService).completeOnboarding(user.id, onboarding),
  };
}

/** Creates the sample operator if necessary, and returns the value for their cookie. */
export async function signInSampleOperator(application: INestApplicationContext): Promise<string> {
  const { id, ...account } = SAMPLE_OPERATOR;
  if (!(await application.get(EntityManager).existsBy(OperatorEntity, { id }))) {
    await application.get(OperatorsService).createOperator(id, id, account);
  }
  return application.get(OperatorSessionsService).createSession(id);
}
