import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback proxy in front of PostgreSQL: the one address that servers know, and a network that can fail. */
export async function openDatabaseLink(port: number) {
  const sockets = new Set<Socket>();
  let frozen = false;

  function forward(from: Socket, to: Socket) {
    sockets.add(from.setNoDelay());
    from.on('data', (bytes) => to.write(bytes));
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
    if (frozen) from.pause();
  }

  const proxy = createServer((client) => {
    const database = connect(port, '127.0.0.1');
    forward(client, database);
    forward(database, client);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const cut = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `postgres://postgres@127.0.0.1:${(proxy.address() as AddressInfo).port}/postgres`,
    cut,
    /** Accepts connections and passes nothing on. */
    freeze() {
      frozen = true;
      sockets.forEach((socket) => socket.pause());
    },
    /** What was held back arrives late. */
    thaw() {
      frozen = false;
      sockets.forEach((socket) => socket.resume());
    },
    pointAt: (newPort: number) => void (port = newPort),
    close() {
      proxy.close();
      cut();
    },
  };
}
