import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

const PACKET_BYTES = 1400;

/**
 * A relay to a port on loopback. Each packet on the way back is passed on once `carry` has resolved, which is told
 * its size and how much its connection has carried before it.
 */
export async function startLink(port: string, carry: (bytes: number, before: number) => unknown) {
  const sockets = new Set<Socket>();

  async function* inPackets(chunks: AsyncIterable<Buffer>) {
    let before = 0;
    for await (const chunk of chunks) {
      for (let start = 0; start < chunk.length; start += PACKET_BYTES) {
        const packet = chunk.subarray(start, start + PACKET_BYTES);
        await carry(packet.length, before);
        before += packet.length;
        yield packet;
      }
    }
  }

  const relay = createServer((near) => {
    const far = connect(Number(port), "127.0.0.1");
    const hangUp = () => [near, far].forEach((socket) => socket.destroy());
    sockets.add(near.on("error", hangUp).on("close", hangUp));
    near.pipe(far.on("error", hangUp));
    pipeline(far, inPackets, near, hangUp);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  return {
    port: (relay.address() as AddressInfo).port,
    close() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
