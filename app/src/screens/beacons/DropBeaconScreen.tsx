// PLACEHOLDER: the owning role overwrites this file.
export function DropBeaconScreen(): null {
  return null;
}
