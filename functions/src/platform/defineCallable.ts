import { randomUUID } from 'node:crypto';

import type { CallableContract } from '@reefcall/core/callableContract';
import { AppError } from '@reefcall/core/errors';
import type { RateLimitName } from '@reefcall/core/limits';
import { SECOND_MS } from '@reefcall/core/time/durations';
import { onCall } from 'firebase-functions/https';
import { z } from 'zod';

import type { ServerServices } from '../services';
import type { Authorizer, Caller } from './authorization';
import type { FunctionDefinition } from './functionDefinition';
import { convertToHttpsError } from './httpsError';
import { runWithRateLimit } from './rateLimit';

interface CallableOptions<User, Input, Output> {
  contract: CallableContract<Input, Output>;
  authorize: Authorizer<User>;
  /** The per-user limit that a call counts against. A function chooses it by input; null is no limit. */
  rateLimit?: RateLimitName | ((input: Input) => RateLimitName | null);
  handler: (services: ServerServices, user: User, input: Input) => Promise<Output>;
}

export interface Callable extends FunctionDefinition {
  /** Validates `data`, authorizes `caller`, applies the rate limit and runs the handler. */
  handleRequest: (services: ServerServices, caller: Caller | null, data: unknown) => Promise<unknown>;
}

function parseInput<Input>(schema: z.ZodType<Input>, data: unknown): Input {
  const result = schema.safeParse(data);
  if (!result.success) throw new AppError('invalid_input', z.prettifyError(result.error));
  return result.data;
}

export function defineCallable<User, Input extends object, Output>({
  contract,
  authorize,
  rateLimit,
  handler,
}: CallableOptions<User, Input, Output>): Callable {
  async function handleRequest(
    services: ServerServices,
    caller: Caller | null,
    data: unknown,
  ): Promise<Output> {
    const input = parseInput(contract.inputSchema, data);
    const limitName = typeof rateLimit === 'function' ? rateLimit(input) : rateLimit;
    if (!limitName || caller === null) return handler(services, await authorize(services, caller), input);

    const requestId = 'requestId' in input ? String(input.requestId) : randomUUID();
    return runWithRateLimit(
      services,
      { limitName, userId: caller.id, requestId },
      async () => authorize(services, caller),
      (user) => handler(services, user, input),
    );
  }

  return {
    name: contract.name,
    handleRequest,
    createFunction: (services) =>
      onCall(async ({ auth, data }) => {
        const caller = auth ? { id: auth.uid, authenticatedAt: auth.token.auth_time * SECOND_MS } : null;
        try {
          return await handleRequest(services, caller, data);
        } catch (error) {
          throw convertToHttpsError(error);
        }
      }),
  };
}
