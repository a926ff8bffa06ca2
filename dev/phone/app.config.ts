// Expo compiles only this file. The require hook lets it import another TypeScript file.
import 'tsx/cjs';

import { createAppConfig } from '../../app/app.config';

export default createAppConfig({
  name: 'Reefcall Dev',
  slug: 'reefcall-dev',
  applicationId: 'app.reefcall.dev',
  assetDirectory: '../../app/assets',
});
