import { getAuthorId } from '@reefcall/core/moderation/authorship';
import type { CollectionName, CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import {
  TARGET_COLLECTIONS,
  type ContentSnapshot,
  type ReportCase,
  type ReportTargetType,
} from '@reefcall/core/moderation/report';
import { compact } from 'es-toolkit';

export type TargetDocuments = {
  [Type in ReportTargetType]: CollectionTypes[(typeof TARGET_COLLECTIONS)[Type]];
};

type Evidence = Pick<ReportCase, 'snapshot' | 'link'>;
export type TargetDescription = Evidence & Pick<ReportCase, 'targetKey' | 'authorId'>;

function createSnapshot(
  title: string,
  paragraphs: (string | undefined)[],
  photoUrl: string | null = null,
): ContentSnapshot {
  return { title, text: compact(paragraphs).join('\n'), photoUrl };
}

/** Each snapshot holds every field of the target that its author can write. */
const EVIDENCE_BUILDERS: { [Type in ReportTargetType]: (document: TargetDocuments[Type]) => Evidence } = {
  beacon: ({ id, locationName, note }) => ({
    snapshot: createSnapshot(`Beacon at ${locationName}`, [note]),
    link: { type: 'beacon', id },
  }),
  event: ({ id, title, description, locationName, itinerary }) => ({
    snapshot: createSnapshot(title, [
      description,
      locationName,
      ...itinerary.flatMap((day) => [day.title, day.notes]),
    ]),
    link: { type: 'event', id },
  }),
  group: ({ id, name, description, homeArea }) => ({
    snapshot: createSnapshot(name, [description, homeArea?.name]),
    link: { type: 'group', id },
  }),
  message: ({ groupId, text }) => ({
    snapshot: createSnapshot('Chat message', [text]),
    link: { type: 'group', id: groupId },
  }),
  profile: ({ id, displayName, certification, bio, avatarUrl }) => ({
    snapshot: createSnapshot(displayName, [certification, bio], avatarUrl),
    link: { type: 'profile', id },
  }),
  review: ({ siteId, siteName, rating, text }) => ({
    snapshot: createSnapshot(`${rating}-star review of ${siteName}`, [text]),
    link: { type: 'site', id: siteId },
  }),
  sighting: ({ id, commonName, taxonName, note, photoUrl }) => ({
    snapshot: createSnapshot(compact([commonName, taxonName]).join(', '), [note], photoUrl),
    link: { type: 'sighting', id },
  }),
  site: ({ id, name, description }) => ({
    snapshot: createSnapshot(name, [description]),
    link: { type: 'site', id },
  }),
};

export function getSeriesId(document: TargetDocuments[ReportTargetType]): string | null {
  return 'seriesId' in document ? document.seriesId : null;
}

export function describeTarget<Type extends ReportTargetType>(
  targetType: Type,
  document: TargetDocuments[Type],
): TargetDescription {
  return {
    ...EVIDENCE_BUILDERS[targetType](document),
    targetKey: `${targetType}_${getSeriesId(document) ?? document.id}`,
    authorId: getAuthorId<CollectionName>(TARGET_COLLECTIONS[targetType], document),
  };
}
