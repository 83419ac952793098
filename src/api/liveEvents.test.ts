import { FakeWebSocket } from '../../test/FakeWebSocket';
import { connectLiveEvents } from './liveEvents';

function connectSocket() {
  const listeners = { onEvent: jest.fn(), onSessionEnded: jest.fn() };
  const disconnect = connectLiveEvents({
    url: 'https://127.0.0.1/events',
    token: 'secret',
    ...listeners,
  });
  return { ...listeners, disconnect, socket: FakeWebSocket.instances[0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token travels in the first message and not in the URL', () => {
  const { socket } = connectSocket();
  socket.emitOpen();
  expect(socket.url).toBe('wss://127.0.0.1/events');
  expect(socket.sentMessages).toEqual([{ token: 'secret' }]);
});

test('an event reaches the listener', () => {
  const { socket, onEvent } = connectSocket();
  socket.emitEvent({ type: 'library_changed' });
  expect(onEvent).toHaveBeenCalledWith({ type: 'library_changed' });
});

test('a lost connection is opened again', () => {
  connectSocket().socket.emitClose(1006);
  jest.runOnlyPendingTimers();
  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('an ended session is reported and not retried', () => {
  const { socket, onSessionEnded } = connectSocket();
  socket.emitClose(4401);
  jest.runOnlyPendingTimers();
  expect(onSessionEnded).toHaveBeenCalledTimes(1);
  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('disconnecting cancels a scheduled retry', () => {
  const { socket, disconnect } = connectSocket();
  socket.emitClose(1006);
  disconnect();
  jest.runOnlyPendingTimers();
  expect(FakeWebSocket.instances).toHaveLength(1);
});
