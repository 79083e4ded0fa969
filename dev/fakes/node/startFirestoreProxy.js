import {once} from 'node:events';
import net from 'node:net';
import {pipeline, Transform} from 'node:stream';
import {LOOPBACK_HOST} from '../../emulators/settings';

/** In Node, Firestore uses gRPC and bypasses the fetch gate, so this TCP proxy applies a stall. */
export async function startFirestoreProxy({network, emulatorPort}) {
  const sockets = new Set();
  const server = net.createServer({noDelay: true}, socket => {
    const gate = new Transform({
      transform: (chunk, encoding, done) =>
        network.waitForConnection().then(() => done(null, chunk)),
    });
    const emulatorSocket = net.connect({
      host: LOOPBACK_HOST,
      port: emulatorPort,
      noDelay: true,
    });
    sockets.add(socket);
    pipeline(socket, gate, emulatorSocket, socket, () =>
      sockets.delete(socket),
    );
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: server.address().port,
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
