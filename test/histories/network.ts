import type { AxiosAdapter, AxiosResponse } from 'axios';
import type { PullReply } from '../../src/domain/wire';
import { deadLink, linkTo, type Request } from '../phone/syncedPhones';
import { createMemoryStore } from '../server/memoryStore';
import { createTestApp, signInTo } from '../server/testServer';

/** Small, so that even these short histories are pulled in several pages. */
const PAGE_ROWS = 12;

export const LOGIN = 'driver';

interface Message {
  request: Request;
  /** Set once the server has handled the request. */
  reply?: AxiosResponse;
  settle(reply: AxiosResponse | Promise<AxiosResponse>): void;
}

/** The real server behind a network on which nothing moves until the history moves it. */
export async function createUnreliableNetwork() {
  const store = createMemoryStore();
  const app = createTestApp({ store });
  const driver = await signInTo(app, LOGIN);
  const inFlight: Message[] = [];
  let isHealed = false;

  async function shortened(page: PullReply, since: number): Promise<PullReply> {
    if (page.changes.length <= PAGE_ROWS) return page;
    const rows = await store.rowsAfter(driver.user.id, since, PAGE_ROWS);
    return { changes: page.changes.slice(0, PAGE_ROWS), cursor: rows.at(-1)!.seq, more: true };
  }

  async function serve(request: Request) {
    const reply = await linkTo(app)(request);
    const since = request.url!.match(/since=(\d+)/)?.[1];
    if (since === undefined) return reply;
    return { ...reply, data: await shortened(JSON.parse(reply.data), Number(since)) };
  }

  function end(message: Message, reply: AxiosResponse | Promise<AxiosResponse>) {
    inFlight.splice(inFlight.indexOf(message), 1);
    message.settle(reply);
  }

  /** Takes a request to the server, or its reply back to the phone. */
  async function carry(message: Message) {
    if (message.reply) end(message, message.reply);
    else message.reply = await serve(message.request);
  }

  const transport: AxiosAdapter = (request) => {
    if (isHealed || request.url === '/auth/google') return serve(request);
    return new Promise((settle) => inFlight.push({ request, settle }));
  };

  return {
    transport,
    inFlight,
    carry,
    lose: (message: Message) => end(message, deadLink(message.request)),
    /** The request will reach the server once more, at any later time. */
    repeat({ request }: Message) {
      transport(request).catch(() => undefined);
    },
    async heal() {
      isHealed = true;
      while (inFlight[0]) await carry(inFlight[0]);
    },
    serverRows: async () => (await driver.pull()).changes,
  };
}

export type UnreliableNetwork = Awaited<ReturnType<typeof createUnreliableNetwork>>;
