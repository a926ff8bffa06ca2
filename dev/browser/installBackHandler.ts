import { pull } from 'es-toolkit';
import { BackHandler } from 'react-native';

/** Makes Escape act as Android's back button. The `BackHandler` of react-native-web only logs an error. */
export function installBackHandler(): void {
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
