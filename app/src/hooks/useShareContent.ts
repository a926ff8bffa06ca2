import { getContentUrl, type ContentLink } from '@reefcall/core/contentLink';
import { Share } from 'react-native';

import { useFeedback } from './useFeedback';

/** Returns a function that opens the system's share sheet with `title` and the URL of `link`. */
export function useShareContent(): (title: string, link: ContentLink) => void {
  const { showError } = useFeedback();
  return (title, link) =>
    void Share.share({ title, message: `${title} on Reefcall\n${getContentUrl(link)}` }).catch(showError);
}
