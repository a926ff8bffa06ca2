/** "Egypt" for the region "South Sinai, Egypt". */
export function getCountryName(region: string): string | undefined {
  return region.split(', ').at(-1);
}
