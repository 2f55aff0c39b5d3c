import createFastify from 'fastify';

export const PROVIDER_SECRET = 'test-provider-secret';

/** Serves the documented SMS and gateway contracts on loopback, backed by the given fakes. */
export async function startProviderServer({ paymentGateway, smsSender, https }) {
  const server = createFastify({ https, forceCloseConnections: true });

  server.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${PROVIDER_SECRET}`) {
      await reply.status(401).send();
    }
  });
  server.post('/messages', async ({ body, headers }, reply) => {
    await smsSender.sendMessage({ ...body, idempotencyKey: headers['idempotency-key'] });
    return reply.status(202).send();
  });
  server.post('/charges', ({ body, headers }) =>
    paymentGateway.createCharge({ ...body, paymentId: headers['idempotency-key'] }),
  );
  server.get(
    '/charges/:paymentId',
    async ({ params }, reply) =>
      (await paymentGateway.findCharge(params.paymentId)) ?? reply.status(404).send(),
  );
  server.post('/charges/:paymentId/cancel', ({ params }) =>
    paymentGateway.cancelCharge(params.paymentId),
  );
  server.post('/refunds', async ({ body, headers }) => ({
    status: await paymentGateway.refundCharge({ ...body, refundId: headers['idempotency-key'] }),
  }));

  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return { baseUrl, close: () => server.close() };
}
