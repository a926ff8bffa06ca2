// PLACEHOLDER: the owning role overwrites this file.
export function SiteFormScreen(): null {
  return null;
}
