import net from 'node:net';
import {LOOPBACK_HOST} from './settings';

export function isPortListening(port) {
  return new Promise(resolve => {
    const socket = net.connect(port, LOOPBACK_HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}
