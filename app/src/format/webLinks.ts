import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

/** The host must be ASCII and have no user name before it, since either could make it look like another. */
const WEB_ADDRESS_PATTERN = /^(https?:\/\/|www\.)[\w.-]+(:\d+)?([/?#]|$)/i;
/** Reverses the characters after it on screen. */
const RIGHT_TO_LEFT_OVERRIDE = '\u202E';

/** Splits `text` around each address that starts with `http://`, `https://` or `www.`, which opens as https. */
export function splitAtWebLinks(text: string): TextSegment[] {
  if (text.includes(RIGHT_TO_LEFT_OVERRIDE)) return [{ text, url: null }];
  return tokenize(text).map((token) => {
    const { type, value, href } = token.toObject('https');
    return { text: value, url: type === 'url' && WEB_ADDRESS_PATTERN.test(value) ? href : null };
  });
}
