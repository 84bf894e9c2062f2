import { EventEmitter } from 'node:events';

import { AppState } from 'react-native';

import { maintainConnection } from '@/lib/realtime/connection';
import { maintainTagSubscription } from '@/lib/realtime/tag-subscription';
import { watchTag } from '@/stores/live-value-store';

class FakeSocket extends EventEmitter {
  connected = false;
  subscriptions = [];

  constructor() {
    super();
    this.on('tag:subscribe', ({ tag_ids }) => this.subscriptions.push(tag_ids));
  }

  connect() {
    this.connected = true;
    this.emit('connect');
    return this;
  }

  disconnect() {
    this.connected = false;
    this.emit('disconnect', 'io client disconnect');
    return this;
  }
}

let socket, changeAppState, cleanups;

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    changeAppState = listener;
    return { remove: () => undefined };
  });
  socket = new FakeSocket();
  cleanups = [watchTag('tag-1'), maintainTagSubscription(socket), maintainConnection(socket)];
});

afterEach(() => cleanups.reverse().forEach((cleanup) => cleanup()));

function resumeApp() {
  ['background', 'inactive', 'active'].forEach((appState) => changeAppState(appState));
}

test('resuming reconnects and subscribes to the watched tags again', () => {
  resumeApp();

  expect(socket.subscriptions).toEqual([['tag-1'], ['tag-1']]);
});

test('resuming adds no listener', () => {
  const countListeners = () => socket.eventNames().map((name) => socket.listenerCount(name));
  const initialCounts = countListeners();

  resumeApp();
  resumeApp();

  expect(countListeners()).toEqual(initialCounts);
});

test('a glance at the notification centre keeps the connection', () => {
  ['inactive', 'active'].forEach((appState) => changeAppState(appState));

  expect(socket.subscriptions).toHaveLength(1);
});
