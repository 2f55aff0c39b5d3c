import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import type { Session } from '@holgabun/contracts/identity/auth';
import type { Operator } from '@holgabun/contracts/identity/operators';
import type { OnboardingRequest, User } from '@holgabun/contracts/identity/users';
import type { INestApplicationContext } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { v5 as createNameBasedUuid } from 'uuid';
import { SignInService } from '../src/aggregation/account-security/sign-in.service.ts';
import { AddressesService } from '../src/catalog/addresses/addresses.service.ts';
import { OperatorEntity } from '../src/identity/operators/operator.entity.ts';
import { OperatorSessionsService } from '../src/identity/operators/operator-sessions.service.ts';
import { OperatorsService } from '../src/identity/operators/operators.service.ts';
import { hashPassword } from '../src/identity/operators/passwords.ts';
import { UserEntity } from '../src/identity/users/user.entity.ts';
import { UsersService } from '../src/identity/users/users.service.ts';
import { Clock } from '../src/platform/clock.ts';
import { SAMPLE_OPERATOR, SAMPLE_OPERATOR_NAMES } from './sample-accounts.ts';

export interface UserProfile extends Omit<OnboardingRequest, 'hasAcceptedTerms'> {
  phone: string;
  /** An earlier version than `TERMS_VERSION` makes the app show the notice of new terms. */
  acceptedTermsVersion?: string;
}

/** Signs in without an SMS code. A new account is onboarded with the profile's name and role. */
export async function signInUser(
  application: INestApplicationContext,
  profile: UserProfile,
): Promise<Session> {
  const { phone, displayName, role, acceptedTermsVersion } = profile;
  const { token, user } = await application.get(SignInService).signInWithPhone(phone);
  if (user.isOnboarded) {
    return { token, user };
  }
  const manager = application.get(EntityManager);
  const users = application.get(UsersService);
  await users.completeOnboarding(user.id, { displayName, role, hasAcceptedTerms: true });
  if (acceptedTermsVersion) {
    await manager.update(UserEntity, user.id, { acceptedTermsVersion });
  }
  return { token, user: await users.getUser(manager, user.id) };
}

/** Creates an account named 김하늘 on 테헤란로 whose sign-in asks for confirmation. */
export async function createIdleAccount(
  application: INestApplicationContext,
  phone: string,
): Promise<User> {
  const { user } = await signInUser(application, {
    phone,
    displayName: '김하늘',
    role: 'resident',
  });
  await application.get(AddressesService).createAddress(user.id, randomUUID(), {
    label: '우리 집',
    roadAddress: '서울특별시 강남구 테헤란로 152',
    lat: 37.5,
    lng: 127.0365,
  });
  const lastActiveAt = addDuration(application.get(Clock).now(), -300 * DAY_MS);
  await application.get(EntityManager).update(UserEntity, user.id, { lastActiveAt });
  return user;
}

type OperatorAccess = Pick<Operator, 'role' | 'districtCodes'>;

const ADMIN_ACCESS: OperatorAccess = { role: 'admin', districtCodes: [] };

// Hashing is slow by design, so the sample operators share one hash.
let passwordHashPromise: Promise<string> | undefined;

/** Each combination of a role and districts has its own account. */
function describeSampleOperator({
  role,
  districtCodes,
}: OperatorAccess): Pick<Operator, 'id' | 'email' | 'name'> {
  if (role === 'admin') {
    return { id: SAMPLE_OPERATOR.id, email: SAMPLE_OPERATOR.email, name: SAMPLE_OPERATOR.name };
  }
  const email = `${[...role.split('_'), ...districtCodes].join('-')}@holgabun.example`;
  const id = createNameBasedUuid(`mailto:${email}`, createNameBasedUuid.URL);
  return { id, email, name: SAMPLE_OPERATOR_NAMES[role] };
}

/** Creates the sample operator with `access` unless it exists, and returns its id. */
async function saveSampleOperator(
  application: INestApplicationContext,
  access: OperatorAccess,
): Promise<string> {
  const account = describeSampleOperator(access);
  passwordHashPromise ??= hashPassword(SAMPLE_OPERATOR.password);
  await application
    .get(EntityManager)
    .createQueryBuilder()
    .insert()
    .into(OperatorEntity)
    .values({
      ...account,
      ...access,
      phone: SAMPLE_OPERATOR.phone,
      passwordHash: await passwordHashPromise,
      isEnabled: true,
      createdAt: application.get(Clock).now(),
    })
    .orIgnore()
    .execute();
  return account.id;
}

/** Returns the sample operator with `access` and the value for their cookie. */
export async function signInSampleOperator(
  application: INestApplicationContext,
  access = ADMIN_ACCESS,
): Promise<{ operator: Operator; token: string }> {
  const id = await saveSampleOperator(application, access);
  return {
    operator: await application.get(OperatorsService).getOperator(id),
    token: await application.get(OperatorSessionsService).createSession(id),
  };
}
