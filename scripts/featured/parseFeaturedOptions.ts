import { idSchema } from '@reefcall/core/schemas';
import { DAY_MS } from '@reefcall/core/time/durations';
import { z } from 'zod';

import type { FeaturedFields } from './saveFeatured';

const USAGE =
  'Usage: npm run feature -- --title TITLE --partner NAME --image FILE --from YYYY-MM-DD --to YYYY-MM-DD [--site SITE_ID] [--project PROJECT_ID]';
const MAX_TEXT_LENGTH = 60;

const requiredTextSchema = z.string('is required').trim().min(1, 'is required');
const labelSchema = requiredTextSchema.max(
  MAX_TEXT_LENGTH,
  `must have at most ${MAX_TEXT_LENGTH} characters`,
);
const dateSchema = z.iso.date({ error: 'must be a date in the form YYYY-MM-DD', abort: true });

const optionsSchema = z
  .object({
    title: labelSchema,
    partner: labelSchema,
    image: requiredTextSchema,
    from: dateSchema,
    to: dateSchema,
    site: z
      .string()
      .refine((id) => idSchema.safeParse(id).success, 'must be a site id')
      .optional(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before --from' });

/** `--from` and `--to` are UTC days, and both are included. */
export function parseFeaturedOptions(options: unknown): { fields: FeaturedFields; imagePath: string } {
  const result = optionsSchema.safeParse(options);
  if (!result.success) {
    const messages = result.error.issues.map(({ path, message }) => `--${path.join('.')} ${message}`);
    throw new Error([...messages, USAGE].join('\n'));
  }

  const { title, partner, image, from, to, site = null } = result.data;
  return {
    fields: {
      title,
      partnerName: partner,
      siteId: site,
      activeFrom: Date.parse(from),
      activeTo: Date.parse(to) + DAY_MS,
    },
    imagePath: image,
  };
}
