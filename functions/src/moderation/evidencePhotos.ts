import { randomUUID } from 'node:crypto';

import { copyFile } from '../platform/files';
import type { ProjectServices } from '../services';

/**
 * Copies a reported photo out of its owner's directory, so deleting it does not erase the evidence. The
 * copy's path is random and is stored only where moderators can read it. Resolves to null without a photo.
 */
export async function copyEvidencePhoto(
  services: ProjectServices,
  photoPath: string | null,
  authorId: string | null,
): Promise<string | null> {
  if (photoPath === null || authorId === null) return null;
  const evidencePath = `${getEvidenceDirectory(authorId)}${randomUUID()}.jpg`;
  return (await copyFile(services, photoPath, evidencePath)) ? evidencePath : null;
}

export function getEvidenceDirectory(authorId: string): string {
  return `evidence/${authorId}/`;
}
