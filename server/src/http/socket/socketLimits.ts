import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { ipKeyGenerator } from 'express-rate-limit';
import proxyAddress from 'proxy-addr';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Config } from '../../config.js';
import { ApplicationError } from '../../domain/errors.js';
import type { Connection } from './connection.js';
import { createMultiMap } from './multiMap.js';

const MAX_MESSAGES_PER_MINUTE = 120;

export type SocketLimits = ReturnType<typeof createSocketLimits>;

function createMinuteLimit(limit: number) {
  const limiter = new RateLimiterMemory({ points: limit, duration: 60 });
  return {
    /** Counts one event for `key`, and resolves to whether it is within the limit. */
    tryConsume: async (key: string) => (await limiter.penalty(key)).consumedPoints <= limit,
  };
}

/**
 * RATE_LIMIT_PER_MINUTE bounds an address's open sockets, and its upgrades and subscriptions per
 * minute. All limits apply per process.
 */
export function createSocketLimits(config: Config) {
  const addressLimit = createMinuteLimit(config.RATE_LIMIT_PER_MINUTE);
  const messageLimit = createMinuteLimit(MAX_MESSAGES_PER_MINUTE);
  const streamsByAddress = createMultiMap<string, Duplex>();
  let openSocketCount = 0;

  function getClientAddress(request: IncomingMessage): string {
    return ipKeyGenerator(proxyAddress(request, (_, hopIndex) => hopIndex < config.TRUST_PROXY));
  }

  function trackStream(clientAddress: string, stream: Duplex) {
    openSocketCount += 1;
    streamsByAddress.add(clientAddress, stream);
    stream.once('close', () => {
      openSocketCount -= 1;
      streamsByAddress.delete(clientAddress, stream);
    });
  }

  return {
    getClientAddress,

    /** Resolves to the HTTP refusal, or to undefined after counting the socket as open. */
    async admitUpgrade(request: IncomingMessage) {
      const clientAddress = getClientAddress(request);
      const isWithinRate = await addressLimit.tryConsume(clientAddress);
      if (
        !isWithinRate ||
        streamsByAddress.get(clientAddress).size >= config.RATE_LIMIT_PER_MINUTE
      ) {
        return {
          status: 429,
          message: `Sockets per address exceed ${config.RATE_LIMIT_PER_MINUTE}`,
        };
      }
      if (openSocketCount >= config.MAX_SOCKET_COUNT) {
        return { status: 503, message: `Open sockets exceed ${config.MAX_SOCKET_COUNT}` };
      }
      trackStream(clientAddress, request.socket);
      return undefined;
    },

    async countMessage(connection: Connection) {
      if (!(await messageLimit.tryConsume(connection.id))) {
        throw new ApplicationError(
          'rateLimited',
          `Messages exceed ${MAX_MESSAGES_PER_MINUTE} per minute`,
        );
      }
    },

    async countSubscription(connection: Connection) {
      if (!(await addressLimit.tryConsume(connection.clientAddress))) {
        throw new ApplicationError(
          'rateLimited',
          `Subscriptions exceed ${config.RATE_LIMIT_PER_MINUTE} per minute`,
        );
      }
    },
  };
}
