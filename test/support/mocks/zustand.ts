import type * as Zustand from 'zustand';

import { registerStore } from '../device/stores';

const zustand = jest.requireActual<typeof Zustand>('zustand');

/** Wraps a store factory, in its direct and its curried form, so that it registers each store. */
function wrapFactory(factory: (initializer: Zustand.StateCreator<unknown>) => Zustand.StoreApi<unknown>) {
  const createRegisteredStore: typeof factory = (initializer) => registerStore(factory(initializer));
  return (initializer?: Zustand.StateCreator<unknown>) =>
    initializer ? createRegisteredStore(initializer) : createRegisteredStore;
}

export const create = wrapFactory(zustand.create);
export const createStore = wrapFactory(zustand.createStore);
export const { useStore } = zustand;
