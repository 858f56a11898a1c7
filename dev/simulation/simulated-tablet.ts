import type {User} from '../../models/user';
import {startSession} from '../../server/accounts/sessions.service';
import {accountName, signedIn} from '../../src/features/session/session.slice';
import {synchronize} from '../../src/sync/synchronize';
import {type AppStore, type OpenStore, openStore} from '../../store';
import type {Random} from '../random';
import {MemoryDevice} from '../stand-ins/memory-device';
import {FaultyNetwork} from './faulty-network';
import type {Stage} from './stage';

const serverUrl = 'https://linefolio.test';

export interface DiskFault {
  /** How many more reads and writes succeed first. */
  after: number;
  effect: 'fails' | 'appDies';
}

/** One user's device through many runs of the app. Only its disk and keychain outlive a run. */
export class SimulatedTablet {
  readonly network: FaultyNetwork;
  diskFault?: DiskFault;
  clockErrorMs = 0;
  private device: MemoryDevice;
  private opened?: OpenStore;
  private syncing?: Promise<unknown>;

  constructor(
    readonly user: User,
    private readonly stage: Stage,
    private readonly random: Random,
  ) {
    this.network = new FaultyNetwork(random);
    this.device = this.powerOn();
  }

  /** Nothing while the app is not running, or is signed out. */
  get store(): AppStore | undefined {
    const store = this.opened?.store;
    return store?.getState().session.user && !this.opened?.isStale()
      ? store
      : undefined;
  }

  /** Starts the app and signs in, as far as either is needed. */
  async open(): Promise<void> {
    this.opened ??= await openStore(this.device);
    if (!this.store) {
      // A password's hash takes longer than a whole run, so the session is made directly.
      const {token, user} = await startSession(this.stage.services, this.user);
      await this.device.secureStore.set(accountName({serverUrl, user}), token);
      this.opened.store.dispatch(signedIn({serverUrl, user}));
      await this.opened.close();
      await this.kill();
      this.opened = await openStore(this.device);
    }
  }

  /** Ends the app with no warning. What it had begun can neither write nor send any more. */
  async kill(): Promise<void> {
    this.cutPower();
    while (this.syncing) {
      await this.sync();
    }
  }

  /** Starts a sync or lets a stuck one go on, until it ends or sticks again. */
  async sync(): Promise<void> {
    this.network.release();
    this.syncing ??= this.store
      ?.dispatch(synchronize())
      .finally(() => (this.syncing = undefined));
    await this.network.untilStill(this.syncing ?? Promise.resolve());
  }

  private cutPower(): void {
    this.opened = undefined;
    this.device = this.powerOn(this.device);
  }

  private powerOn(before?: MemoryDevice): MemoryDevice {
    const device = new MemoryDevice(this.stage.fetch);
    before?.disks.forEach((disk, name) => device.disks.set(name, disk));
    before?.secrets.forEach((secret, key) => device.secrets.set(key, secret));
    const checkAlive = (): void => {
      if (device !== this.device) {
        throw new Error('The app has died');
      }
    };
    device.now = () => this.stage.nowMs + this.clockErrorMs;
    device.newId = () => this.random.id();
    device.intercept = send => {
      checkAlive();
      return this.network.carry(send);
    };
    device.beforeDisk = (_operation, key) => {
      checkAlive();
      // Small state is written on timers, and counting it would make a seed unrepeatable.
      if (
        this.diskFault &&
        !key.startsWith('state/') &&
        this.diskFault.after-- === 0
      ) {
        if (this.diskFault.effect === 'appDies') {
          this.cutPower();
        }
        this.diskFault = undefined;
        throw new Error('The disk failed');
      }
    };
    return device;
  }
}
