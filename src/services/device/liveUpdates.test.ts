import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

import { createLiveUpdates, MAX_RECONNECTION_DELAY_MS } from './liveUpdates';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function connectSocket() {
    const socket = Object.assign(new EventEmitter(), {
        active: true,
        connect: jest.fn(),
        disconnect: jest.fn(),
        off: () => socket.removeAllListeners(),
    });
    io.mockReturnValue(socket);
    const listener = { onMessage: jest.fn(), onReconnect: jest.fn() };
    const unsubscribe = createLiveUpdates('https://api.test').connect('token', listener);
    return { socket, listener, unsubscribe };
}

test('passes a message on with its name as the type', () => {
    const { socket, listener } = connectSocket();

    socket.emit('access_revoked', { eventId: 'event-1' });

    expect(listener.onMessage).toHaveBeenCalledWith({ type: 'access_revoked', eventId: 'event-1' });
});

test('does not report the first connection as a reconnect', () => {
    const { socket, listener } = connectSocket();

    socket.emit('connect');

    expect(listener.onReconnect).not.toHaveBeenCalled();
});

test.each(['disconnect', 'connect_error'])('reports a connection that follows a %s', (eventName) => {
    const { socket, listener } = connectSocket();
    socket.emit(eventName);

    socket.emit('connect');

    expect(listener.onReconnect).toHaveBeenCalledTimes(1);
});

test('tries again after the server has refused the socket', () => {
    const { socket } = connectSocket();
    socket.active = false;
    socket.emit('connect_error');

    jest.advanceTimersByTime(MAX_RECONNECTION_DELAY_MS);

    expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('stays disconnected after unsubscribing', () => {
    const { socket, unsubscribe } = connectSocket();
    socket.active = false;
    socket.emit('connect_error');

    unsubscribe();
    jest.advanceTimersByTime(MAX_RECONNECTION_DELAY_MS);

    expect(socket.disconnect).toHaveBeenCalled();
    expect(socket.connect).not.toHaveBeenCalled();
});
