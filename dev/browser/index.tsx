import '@expo/metro-runtime';
import './preview.css';

import { App } from '@reefcall/app/src/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createBrowserServices } from './createBrowserServices';
import { installPolyfills } from './installPolyfills';

const MAX_PHONE_WIDTH = 600;

/** An iframe gives the app a phone-sized window, so its sheets, modals and dimensions need no adjustment. */
function PhoneFrame(): ReactElement {
  return (
    <div className="phone-stage">
      <iframe className="phone-frame" title="Reefcall" src={location.href} />
    </div>
  );
}

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  installPolyfills();
  const services = createBrowserServices();
  registerRootComponent(() => <App services={services} />);
}
