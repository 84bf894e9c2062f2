import { EventEmitter } from 'node:events';

import { AppState } from 'react-native';

import { maintainConnection } from '@/lib/realtime/connection';
import { maintainTagSubscription } from '@/lib/realtime/tag-subscription';
import { useConnectionStore } from '@/stores/connection-store';
import { useLiveValueStore, watchTag } from '@/stores/live-value-store';

class FakeSocket extends EventEmitter {
  connected = false;
  subscriptions = [];
  io = new EventEmitter();

  constructor() {
    super();
    this.on('tag:subscribe', ({ tag_ids }, answerSubscription) => {
      this.subscriptions.push(tag_ids);
      this.answerSubscription = answerSubscription;
    });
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
  jest.useFakeTimers();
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

test('a value from before a reconnection is not shown as live', () => {
  socket.emit('tag:update', [{ tag_id: 'tag-1', value: 65, quality: 'good' }]);

  resumeApp();

  expect(useLiveValueStore.getState().samples).toEqual({});
});

test('a subscription is repeated after a database outage', () => {
  socket.answerSubscription({ code: 'database_unavailable' });

  jest.runOnlyPendingTimers();

  expect(socket.subscriptions).toEqual([['tag-1'], ['tag-1']]);
});

test('after a suspension, the last-seen time is that of the last contact', () => {
  jest.advanceTimersByTime(10_000);
  socket.io.emit('ping');
  const contactTime = Date.now();
  changeAppState('background');
  jest.advanceTimersByTime(3_600_000);
  socket.io.emit('ping');

  changeAppState('active');

  expect(useConnectionStore.getState().lastSeenAt).toBe(contactTime);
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
