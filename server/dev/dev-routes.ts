import { getStatementMonth } from '@holgabun/contracts/billing/statements';
import { districtCodeSchema, idSchema, instantSchema } from '@holgabun/contracts/common/fields';
import { phoneSchema } from '@holgabun/contracts/common/phone';
import { codeRequestSchema } from '@holgabun/contracts/identity/auth';
import { isDistrictRole, OPERATOR_ROLES } from '@holgabun/contracts/identity/permissions';
import { onboardingRequestSchema } from '@holgabun/contracts/identity/users';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { EntityManager, MoreThanOrEqual } from 'typeorm';
import { z } from 'zod';
import { StatementClosingEntity } from '../src/billing/statements/statement-closing.entity.ts';
import { Config } from '../src/platform/config/config.ts';
import { parseInput } from '../src/platform/http/validation.ts';
import { setOperatorCookie } from '../src/identity/operators/operator-cookie.ts';
import { registerCheckoutPage } from './checkout-page.ts';
import { assertLoopbackCaller } from './loopback.ts';
import { runAllJobs } from './run-jobs.ts';
import { SAMPLE_DISTRICT_CODE } from './sample-accounts.ts';
import { samplePartnerSchema, saveSamplePartner } from './sample-partners.ts';
import { createIdleAccount, signInSampleOperator, signInUser } from './sample-sessions.ts';
import type { StandIns } from './stand-ins.ts';

const LOOPBACK_ONLY = { onRequest: assertLoopbackCaller };

const gatewayOutcomesSchema = z.object({
  paymentOutcome: z.enum(['paid', 'failed', 'slow', 'checkout']).optional(),
  refundOutcome: z.enum(['refunded', 'failed']).optional(),
});

const signInRequestSchema = z.object({
  phone: phoneSchema,
  displayName: onboardingRequestSchema.shape.displayName.default('홍길동'),
  role: onboardingRequestSchema.shape.role.default('resident'),
  acceptedTermsVersion: z.string().optional(),
});

const operatorSignInRequestSchema = z.object({
  role: z.enum(OPERATOR_ROLES).default('admin'),
  districtCodes: z.array(districtCodeSchema).default([SAMPLE_DISTRICT_CODE]),
});

export function registerDevRoutes(
  application: NestFastifyApplication,
  { clock, paymentGateway, smsSender }: StandIns,
): void {
  const fastify = application.getHttpAdapter().getInstance();
  registerCheckoutPage(application, paymentGateway);

  fastify.get('/dev/sms-messages', LOOPBACK_ONLY, async (request) => {
    const query = parseInput(z.object({ phone: phoneSchema }), request.query);
    const items = smsSender.listMessages(query.phone).map(({ phone, text }) => ({ phone, text }));
    return { items, nextCursor: null };
  });

  fastify.put('/dev/clock', LOOPBACK_ONLY, async (request) => {
    clock.moveTo(parseInput(z.object({ now: instantSchema }), request.body).now);
    // A clock that moves back reopens the months that have not ended at its new time.
    await application
      .get(EntityManager)
      .delete(StatementClosingEntity, { month: MoreThanOrEqual(getStatementMonth(clock.now())) });
    return { now: clock.now() };
  });

  fastify.post('/dev/jobs/run', LOOPBACK_ONLY, async () => {
    await runAllJobs(application);
    return {};
  });

  fastify.put('/dev/payment-gateway', LOOPBACK_ONLY, async (request) => {
    const outcomes = parseInput(gatewayOutcomesSchema, request.body);
    paymentGateway.setOutcomes(outcomes);
    return outcomes;
  });

  fastify.get('/dev/payment-gateway/transactions', LOOPBACK_ONLY, async (request) => {
    const { orderRef } = parseInput(z.object({ orderRef: idSchema.optional() }), request.query);
    return { items: paymentGateway.listTransactions(orderRef), nextCursor: null };
  });

  fastify.post('/dev/sign-in', LOOPBACK_ONLY, async (request) =>
    signInUser(application, parseInput(signInRequestSchema, request.body)),
  );

  fastify.post('/dev/idle-accounts', LOOPBACK_ONLY, async (request) =>
    createIdleAccount(application, parseInput(codeRequestSchema, request.body).phone),
  );

  fastify.post('/dev/operator-sign-in', LOOPBACK_ONLY, async (request, reply) => {
    const { role, districtCodes } = parseInput(operatorSignInRequestSchema, request.body ?? {});
    const { operator, token } = await signInSampleOperator(application, {
      role,
      districtCodes: isDistrictRole(role) ? districtCodes : [],
    });
    setOperatorCookie(reply, token, application.get(Config));
    return operator;
  });

  fastify.post('/dev/partners', LOOPBACK_ONLY, async (request) =>
    saveSamplePartner(application, parseInput(samplePartnerSchema, request.body)),
  );
}
