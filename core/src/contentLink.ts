export const LINK_PREFIX = 'reefcall://';

/** A document that has a screen of its own. Share links, notifications and reports point to one. */
export interface ContentLink {
  type: 'beacon' | 'event' | 'group' | 'site' | 'sighting' | 'profile';
  id: string;
}

export function getContentUrl({ type, id }: ContentLink): string {
  return `${LINK_PREFIX}${type}/${encodeURIComponent(id)}`;
}
