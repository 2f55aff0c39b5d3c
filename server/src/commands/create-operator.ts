import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { createOperatorRequestSchema } from '@holgabun/contracts/identity/operators';
import { generateToken } from '../platform/crypto/tokens.ts';
import { parseInput } from '../platform/http/validation.ts';
import { OperatorsService } from '../identity/operators/operators.service.ts';
import { runCommand } from './run-command.ts';
import { runWithApplication } from './run-with-application.ts';

runCommand(async () => {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' }, phone: { type: 'string' } },
  });
  // The password is generated, because an argument would stay in the shell's history.
  const request = parseInput(createOperatorRequestSchema, { ...values, password: generateToken() });

  await runWithApplication(async (application) => {
    const id = randomUUID();
    await application.get(OperatorsService).createOperator(id, id, request);
  });
  console.log(`Created the admin ${request.email} with the password ${request.password}`);
});
