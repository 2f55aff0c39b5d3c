import { idSchema, instantSchema } from '@holgabun/contracts/common/fields';
import { phoneSchema } from '@holgabun/contracts/common/phone';
import { onboardingRequestSchema } from '@holgabun/contracts/identity/users';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { z } from 'zod';
import { Config } from '../src/platform/config/config.ts';
import { parseInput } from '../src/platform/http/validation.ts';
import { setOperatorCookie } from '../src/identity/operators/operator-cookie.ts';
import { OperatorsService } from '../src/identity/operators/operators.service.ts';
import { runAllJobs } from './run-jobs.ts';
import { SAMPLE_OPERATOR } from './sample-accounts.ts';
import { samplePartnerSchema, saveSamplePartner } from './sample-partners.ts';
import { signInSampleOperator, signInUser } from './sample-sessions.ts';
import type { StandIns } from './stand-ins.ts';

const gatewayOutcomesSchema = z.object({
  paymentOutcome: z.enum(['paid', 'failed', 'slow']).optional(),
  refundOutcome: z.enum(['refunded', 'failed']).optional(),
});

const signInRequestSchema = z.object({
  phone: phoneSchema,
  displayName: onboardingRequestSchema.shape.displayName.default('홍길동'),
  role: onboardingRequestSchema.shape.role.default('resident'),
});

export function registerDevRoutes(
  application: NestFastifyApplication,
  { clock, paymentGateway, smsSender }: StandIns,
): void {
  const fastify = application.getHttpAdapter().getInstance();

  fastify.get('/dev/sms-messages', async (request) => {
    const query = parseInput(z.object({ phone: phoneSchema }), request.query);
    const items = smsSender.listMessages(query.phone).map(({ phone, text }) => ({ phone, text }));
    return { items, nextCursor: null };
  });

  fastify.put('/dev/clock', async (request) => {
    clock.moveTo(parseInput(z.object({ now: instantSchema }), request.body).now);
    return { now: clock.now() };
  });

  fastify.post('/dev/jobs/run', async () => {
    await runAllJobs(application);
    return {};
  });

  fastify.put('/dev/payment-gateway', async (request) => {
    const outcomes = parseInput(gatewayOutcomesSchema, request.body);
    paymentGateway.setOutcomes(outcomes);
    return outcomes;
  });

  fastify.get('/dev/payment-gateway/transactions', async (request) => {
    const { orderRef } = parseInput(z.object({ orderRef: idSchema.optional() }), request.query);
    return { items: paymentGateway.listTransactions(orderRef), nextCursor: null };
  });

  fastify.post('/dev/sign-in', async (request) =>
    signInUser(application, parseInput(signInRequestSchema, request.body)),
  );

  fastify.post('/dev/operator-sign-in', async (_request, reply) => {
    setOperatorCookie(reply, await signInSampleOperator(application), application.get(Config));
    return application.get(OperatorsService).getOperator(SAMPLE_OPERATOR.id);
  });

  fastify.post('/dev/partners', async (request) =>
    saveSamplePartner(application, parseInput(samplePartnerSchema, request.body)),
  );
}
