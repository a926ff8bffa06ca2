import type { ReactElement } from 'react';

import { AppText } from './ui/AppText';

interface HeroTitleProps {
  title: string;
}

/** A longer title takes the smaller heading, so that the cover leaves room for the content below it. */
const MAX_LARGE_TITLE_LENGTH = 40;

export function HeroTitle({ title }: HeroTitleProps): ReactElement {
  return (
    <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
      {title}
    </AppText>
  );
}
