import type { Callable } from './defineCallable';
import type { ScheduledJob } from './defineJob';
import type { FunctionDefinition } from './functionDefinition';

/** The Cloud Functions of one feature area. */
export interface AreaFunctions {
  callables?: Callable[];
  triggers?: FunctionDefinition[];
  jobs?: ScheduledJob[];
}
