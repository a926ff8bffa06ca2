import { CALLABLES } from '@reefcall/functions/createFunctions';
import type { ServerServices } from '@reefcall/functions/services';

/** Runs a callable in this process, through its authorization, schema and rate limit. A null `user` is a guest. */
export function invokeCallable(
  services: ServerServices,
  name: string,
  user: { id: string } | null,
  input: unknown,
) {
  const callable = CALLABLES.find((candidate) => candidate.name === name);
  if (!callable) throw new Error(`No callable has name=${name}`);

  const caller = user && { id: user.id, authenticatedAt: services.getCurrentTime() };
  return callable.handleRequest(services, caller, input);
}
