import {type ChildProcess, execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createScratchDatabase, type ScratchDatabase} from '../databases';
import {
  ApiClient,
  type Endpoint,
  TEST_MANAGER,
  TEST_PASSWORD,
} from './api-client';

/** What `npm run build` made, run as `npm start` runs it, on a database of its own. */
export class BuiltServer implements Endpoint {
  url = '';
  readonly fetch = fetch;
  /** Everything that the process has printed. */
  log = '';
  private process?: ChildProcess;

  private constructor(
    readonly database: ScratchDatabase,
    readonly env: NodeJS.ProcessEnv & {MEDIA_DIR: string},
  ) {}

  static async create(
    settings: Record<string, string> = {},
  ): Promise<BuiltServer> {
    const database = await createScratchDatabase();
    return new BuiltServer(database, {
      ...process.env,
      DATABASE_URL: database.url,
      MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'linefolio-media-')),
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: '',
      SMTP_URL: '',
      ...settings,
    });
  }

  /** A second server on the same database and media folder, not yet started. */
  twin(): BuiltServer {
    return new BuiltServer(this.database, {...this.env, PORT: '0'});
  }

  get pid(): number | undefined {
    return this.process?.pid;
  }

  /** Started again, it comes back on the same port. */
  async start(): Promise<void> {
    const child = spawn(process.execPath, ['dist/server/main.mjs'], {
      env: this.env,
    });
    this.process = child;
    this.url = await new Promise((resolve, reject) => {
      const read = (chunk: Buffer): void => {
        this.log += chunk;
        const address = /listening at (http:[^"]+)/.exec(String(chunk))?.[1];
        if (address) {
          resolve(address);
        }
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      child.on('exit', () =>
        reject(new Error(`The server stopped:\n${this.log}`)),
      );
    });
    this.env.PORT = new URL(this.url).port;
  }

  /** Resolves to the exit status, if the process ended by itself. */
  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | undefined> {
    if (this.process?.kill(signal)) {
      await once(this.process, 'exit');
    }
    return this.process?.exitCode ?? undefined;
  }

  /** As `npm run create-manager` does. */
  addFirstManager(): Promise<ApiClient> {
    const {email, name} = TEST_MANAGER;
    execFileSync(
      process.execPath,
      ['dist/server/create-manager.mjs', '--email', email, '--name', name],
      {
        env: this.env,
        input: TEST_PASSWORD,
      },
    );
    return ApiClient.signIn(this, email);
  }

  async close(): Promise<void> {
    await this.stop();
    await this.database.drop();
    await rm(this.env.MEDIA_DIR, {recursive: true, force: true});
  }
}
