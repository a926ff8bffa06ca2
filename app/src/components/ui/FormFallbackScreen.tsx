import type { ReactElement, ReactNode } from 'react';

import { ScreenScroll } from './ScreenScroll';
import { StackScreen } from './StackScreen';

interface FormFallbackScreenProps {
  title: string;
  children: ReactNode;
}

/** Replaces a `FormScreen` whose document has not loaded or cannot be edited. */
export function FormFallbackScreen({ title, children }: FormFallbackScreenProps): ReactElement {
  return (
    <StackScreen title={title} backType="close">
      <ScreenScroll>{children}</ScreenScroll>
    </StackScreen>
  );
}
