// PLACEHOLDER: the owning role overwrites this file.
export function MySitesScreen(): null {
  return null;
}
