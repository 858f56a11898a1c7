import {setTimeout as pause} from 'node:timers/promises';
import {expect} from '@playwright/test';
import {ENTITIES} from '../../models/entities';

/** Calls the servers in turn, and as a tablet does, sends again what got no answer. */
export function balancerOf(servers) {
  let turn = 0;
  const balancer = {
    url: '',
    failures: 0,
    async fetch(path, request) {
      for (let attempt = 0; attempt < 1000; attempt++) {
        try {
          const {url} = servers[turn++ % servers.length];
          const reply = await fetch(url + path, request);
          if (reply.status < 500) {
            return new Response(await reply.arrayBuffer(), reply);
          }
        } catch {}
        balancer.failures++;
        await pause(20);
      }
      throw new Error(`No server answers ${path}`);
    },
  };
  return balancer;
}

/** Runs each step over and over, until the returned function is called. */
export function keepDoing(...steps) {
  let isStopped = false;
  const running = Promise.all(
    steps.map(async step => {
      while (!isStopped) {
        await step();
        await pause(10);
      }
    }),
  );
  return () => {
    isStopped = true;
    return running;
  };
}

/** What one user holds by applying every pull to the last. */
export class Puller {
  held = {};

  constructor(client) {
    this.client = client;
  }

  pull = async () => {
    const {body} = await this.client.call(
      'GET',
      `/sync/pull?pageSize=300&since=${this.cursor ?? ''}`,
    );
    for (const entity of ENTITIES) {
      body.removed[entity].forEach(id => delete this.held[id]);
      body.changes[entity].forEach(record => (this.held[record.id] = record));
    }
    this.cursor = body.next;
    return body.hasMore ? this.pull() : this.held;
  };

  async expectNothingMissed() {
    expect(await this.pull()).toEqual(await new Puller(this.client).pull());
  }
}
