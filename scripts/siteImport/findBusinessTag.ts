import type { SourceRecord } from './sourceRecord';

/** Any OpenStreetMap value but "no". */
const ANY_TAG_VALUE_PATTERN = /^(?!no$)[a-z_;]+$/;
const DIVE_BUSINESS_PATTERN = /\bdiv(e|ing)[ _](cent(re|er)|shop|school|club)\b/i;

/** The keys that can mark a business, with the values that do. */
const BUSINESS_PATTERNS = Object.entries({
  amenity: /dive_cent(re|er)|school|restaurant|cafe|boat_rental/,
  tourism: /hotel|guest_house|travel_agent/,
  shop: ANY_TAG_VALUE_PATTERN,
  office: ANY_TAG_VALUE_PATTERN,
  club: ANY_TAG_VALUE_PATTERN,
  type: DIVE_BUSINESS_PATTERN,
  category: DIVE_BUSINESS_PATTERN,
});

/** Returns the "key=value" that shows `record` to be a business, or null. */
export function findBusinessTag({ values }: SourceRecord): string | null {
  for (const [key, pattern] of BUSINESS_PATTERNS) {
    const value = values.get(key);
    if (value !== undefined && pattern.test(value)) return `${key}=${value}`;
  }

  // Many dive centres in OpenStreetMap have only a name and sport=scuba_diving.
  const name = values.get('name') ?? '';
  const isUnconfirmedSite = values.has('sport') && values.get('scubadivingdivespot') !== 'yes';
  return isUnconfirmedSite && DIVE_BUSINESS_PATTERN.test(name) ? `name=${name}` : null;
}
