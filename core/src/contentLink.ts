export const LINK_PREFIX = 'reefcall://';

export const CONTENT_TYPES = ['beacon', 'event', 'group', 'site', 'sighting', 'profile'] as const;

/** A document that has a screen of its own. Share links, notifications and reports point to one. */
export interface ContentLink {
  type: (typeof CONTENT_TYPES)[number];
  id: string;
}

export function getContentUrl({ type, id }: ContentLink): string {
  return `${LINK_PREFIX}${type}/${encodeURIComponent(id)}`;
}
