/** `featured/{id}`: a partner's destination, shown on Discover from `activeFrom` until `activeTo`. */
export interface FeaturedDestination {
  id: string;
  title: string;
  /** A path in the app's Storage bucket, under `featured/`. */
  imageUrl: string;
  partnerName: string;
  siteId: string | null;
  activeFrom: number;
  activeTo: number;
}
