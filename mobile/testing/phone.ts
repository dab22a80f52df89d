// What the operating system tells the app.
import { EventEmitter } from 'node:events';
import { AppState } from 'react-native';

const system = new EventEmitter().setMaxListeners(0);

function subscribe(name, listener) {
  system.on(name, listener);
  return { remove: () => system.off(name, listener) };
}

export const expoNetwork = {
  addNetworkStateListener: (listener) => subscribe('network', listener),
};

export function resetPhone() {
  system.removeAllListeners();
  AppState.currentState = 'active';
  AppState.addEventListener = subscribe;
}

export function setAppState(state) {
  AppState.currentState = state;
  system.emit('change', state);
}

export function setConnected(isConnected) {
  system.emit('network', { isConnected });
}

export function wait(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}
