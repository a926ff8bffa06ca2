import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import { idSchema, requestIdSchema } from '../schemas';
import { eventDetailsSchema, occurrenceCountSchema, seriesScopeSchema } from './eventSchemas';

const MAX_TRANSACTION_ID_LENGTH = 1024;

const rsvpInputSchema = z.strictObject({ eventId: idSchema });
export type RsvpInput = z.infer<typeof rsvpInputSchema>;

export const joinEventContract: CallableContract<RsvpInput, void> = {
  name: 'joinEvent',
  inputSchema: rsvpInputSchema,
};

export const leaveEventContract: CallableContract<RsvpInput, void> = {
  name: 'leaveEvent',
  inputSchema: rsvpInputSchema,
};

const createEventInputSchema = z.strictObject({
  requestId: requestIdSchema,
  details: eventDetailsSchema,
  occurrenceCount: occurrenceCountSchema,
});
export type CreateEventInput = z.infer<typeof createEventInputSchema>;

export interface CreateEventOutput {
  /** The first occurrence. */
  eventId: string;
}

export const createEventContract: CallableContract<CreateEventInput, CreateEventOutput> = {
  name: 'createEvent',
  inputSchema: createEventInputSchema,
};

const updateEventInputSchema = z.strictObject({
  eventId: idSchema,
  scope: seriesScopeSchema,
  details: eventDetailsSchema,
});
export type UpdateEventInput = z.infer<typeof updateEventInputSchema>;

export const updateEventContract: CallableContract<UpdateEventInput, void> = {
  name: 'updateEvent',
  inputSchema: updateEventInputSchema,
};

const cancelEventInputSchema = z.strictObject({ eventId: idSchema, scope: seriesScopeSchema });
export type CancelEventInput = z.infer<typeof cancelEventInputSchema>;

export const cancelEventContract: CallableContract<CancelEventInput, void> = {
  name: 'cancelEvent',
  inputSchema: cancelEventInputSchema,
};

const boostPurchaseSchema = z.strictObject({
  eventId: idSchema,
  transactionId: z.string().min(1).max(MAX_TRANSACTION_ID_LENGTH),
});
export type BoostPurchase = z.infer<typeof boostPurchaseSchema>;

export const redeemBoostContract: CallableContract<BoostPurchase, void> = {
  name: 'redeemBoost',
  inputSchema: boostPurchaseSchema,
};
