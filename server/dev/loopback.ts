import { BlockList, isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';
import { NotFoundError } from '../src/platform/http/api-error.ts';

const LOOPBACK_ADDRESSES = new BlockList();
LOOPBACK_ADDRESSES.addSubnet('127.0.0.0', 8, 'ipv4');
LOOPBACK_ADDRESSES.addAddress('::1', 'ipv6');

function isLoopbackAddress(address: string): boolean {
  return LOOPBACK_ADDRESSES.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

/** Checks `X-Forwarded-For` too, because a local proxy connects from loopback for any caller. */
export async function assertLoopbackCaller(request: FastifyRequest): Promise<void> {
  const forwardedAddresses = request.headers['x-forwarded-for']?.toString().split(',') ?? [];
  const addresses = [request.socket.remoteAddress ?? '', ...forwardedAddresses];
  if (!addresses.every((address) => isLoopbackAddress(address.trim()))) {
    throw new NotFoundError('route', request.url);
  }
}
