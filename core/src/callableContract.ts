import type { z } from 'zod';

/** What the app and the server share about one callable function. */
export interface CallableContract<Input, Output> {
  name: string;
  inputSchema: z.ZodType<Input>;
  /** Never set: it carries the `Output` type to both sides. */
  outputType?: Output;
}
