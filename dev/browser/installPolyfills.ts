import { pull } from 'es-toolkit';
import { BackHandler, TextInput } from 'react-native';

/** Makes Escape act as Android's back button. The `BackHandler` of react-native-web only logs an error. */
function installBackHandler(): void {
  const handlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];

  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.push(handler);
    return { remove: () => pull(handlers, [handler]) };
  };

  window.addEventListener('keydown', ({ key, timeStamp }) => {
    // The newest handler runs first, and returning true stops the rest.
    if (key === 'Escape') handlers.findLast((handler) => handler({ type: 'hardwareBackPress', timeStamp }));
  });
}

/** A field in a sheet calls `currentlyFocusedInput` on blur. */
function installFocusedInputLookup(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}

/** Adds the React Native APIs that the app uses and react-native-web lacks. */
export function installPolyfills(): void {
  installBackHandler();
  installFocusedInputLookup();
}
