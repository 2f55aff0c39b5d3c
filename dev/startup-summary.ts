import { networkInterfaces } from 'node:os';
import { formatPhone } from '@holgabun/contracts/common/phone';
import { renderUnicodeCompact } from 'uqr';
import { SAMPLE_OPERATOR, SAMPLE_USERS } from '../server/dev/sample-accounts.ts';

export interface Ports {
  api: number;
  dashboard: number;
  phone: number;
  preview: number;
}

function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1'
  );
}

export function formatStartupSummary(ports: Ports): string {
  const phoneUrl = `exp://${getLocalNetworkAddress()}:${ports.phone}`;
  return `
${renderUnicodeCompact(phoneUrl)}

Holgabun is running. Ctrl-C stops it.

  Phone (Expo Go)     ${phoneUrl}
  Browser preview     http://localhost:${ports.preview}
  Operator dashboard  http://localhost:${ports.dashboard}/dashboard/
  API                 http://localhost:${ports.api}

Test logins. Each SMS code is printed here. Any other mobile number makes a new account.

  Resident            ${formatPhone(SAMPLE_USERS.resident.phone)}
  Resident, moving    ${formatPhone(SAMPLE_USERS.mover.phone)}
  Picker              ${formatPhone(SAMPLE_USERS.picker.phone)}
  Partner             ${formatPhone(SAMPLE_USERS.partner.phone)}
  Pending partner     ${formatPhone(SAMPLE_USERS.pendingPartner.phone)}
  Operator            ${SAMPLE_OPERATOR.email} / ${SAMPLE_OPERATOR.password}
`;
}
