import type { Page } from '@playwright/test';
import type { ServerServices } from '@reefcall/functions/services';

import type { TestLoginName } from '../../dev/testLogins';

/** One screen in one state, on the seed data. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene {
  /** The screenshot's file name, without the appearance and the extension. */
  name: string;
  /** The deep link's path, such as `/event/123`. */
  path: string | ((services: ServerServices) => Promise<string>);
  /** Who is signed in. The default is a guest. */
  login?: TestLoginName;
  /** A console error that `steps` causes on purpose. */
  expectedError?: RegExp;
  /** Runs between loading `path` and the screenshots. */
  steps?: (page: Page, services: ServerServices) => Promise<unknown>;
}
