import type {Random} from '../random';

type Send = () => Promise<Response>;

const CHANCE_OF_FAULT = 0.35;

const cut = (): never => {
  throw new TypeError('Network request failed');
};

/** One device's link, on which requests and replies are dropped, delayed, repeated and forged. */
export class FaultyNetwork {
  isFaulty = false;
  /** Requests that the device gave up on, which can still reach the server. */
  private readonly strays: Send[] = [];
  private readonly held: (() => void)[] = [];
  private onHold = (): void => {};

  constructor(private readonly random: Random) {}

  carry = async (send: Send): Promise<Response> => {
    if (!this.isFaulty || !this.random.chance(CHANCE_OF_FAULT)) {
      return send();
    }
    return this.random.pick<Send>([
      cut,
      () => send().then(cut),
      () => send().then(send),
      () => {
        this.strays.push(send);
        return cut();
      },
      () => this.hold().then(send),
      () => send().then(reply => this.hold().then(() => reply)),
      async () => new Response('<h1>Hotel Wi-Fi</h1>'),
      () =>
        send().then(
          async reply => new Response((await reply.text()).slice(0, -9), reply),
        ),
    ])();
  };

  /** Resolves when `work` has ended, or is stuck on this network until `release`. */
  untilStill(work: Promise<unknown>): Promise<unknown> {
    return Promise.race([
      work,
      new Promise<void>(resolve => (this.onHold = resolve)),
    ]);
  }

  release(): void {
    this.held.splice(0).forEach(goOn => goOn());
  }

  async deliverStrays(): Promise<void> {
    for (const send of this.strays.splice(0).reverse()) {
      await send();
    }
  }

  private hold(): Promise<void> {
    return new Promise(resolve => {
      this.held.push(resolve);
      this.onHold();
    });
  }
}
