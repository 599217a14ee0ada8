import {subscribeWithSelector} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';

export function createAppStore() {
  return createStore(subscribeWithSelector(() => ({})));
}
