import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import { TEXT_LIMITS } from '../limits';
import { createTextSchema, idSchema, positionSchema, requestIdSchema } from '../schemas';
import type { Beacon } from './beacon';

export const beaconNoteSchema = createTextSchema(TEXT_LIMITS.beaconNote);

const createBeaconSchema = z.strictObject({
  requestId: requestIdSchema,
  location: z.union([z.strictObject({ siteId: idSchema }), z.strictObject({ position: positionSchema })]),
  plannedAt: z.int(),
  note: beaconNoteSchema,
});

const beaconIdSchema = z.strictObject({ beaconId: idSchema });

export type CreateBeaconInput = z.infer<typeof createBeaconSchema>;
export type BeaconIdInput = z.infer<typeof beaconIdSchema>;

export const createBeaconContract: CallableContract<CreateBeaconInput, Beacon> = {
  name: 'createBeacon',
  inputSchema: createBeaconSchema,
};

export const cancelBeaconContract: CallableContract<BeaconIdInput, void> = {
  name: 'cancelBeacon',
  inputSchema: beaconIdSchema,
};

export const joinBeaconContract: CallableContract<BeaconIdInput, void> = {
  name: 'joinBeacon',
  inputSchema: beaconIdSchema,
};

export const leaveBeaconContract: CallableContract<BeaconIdInput, void> = {
  name: 'leaveBeacon',
  inputSchema: beaconIdSchema,
};
