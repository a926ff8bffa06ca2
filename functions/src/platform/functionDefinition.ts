import type { ServerServices } from '../services';

/** A Cloud Function before the entry point binds it to services. */
export interface FunctionDefinition {
  name: string;
  createFunction: (services: ServerServices) => unknown;
}
