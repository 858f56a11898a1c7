import type {MediaStatus} from '../../features/media/media.slice';
import {type Http, ServerError} from '../../services/http.service';
import {StorageError} from '../storage/guarded-storage';
import {unhurriedly} from '../../utils/long-work';
import type {MediaLibrary} from './media-library';

// A browser opens six connections to a server, so a push always finds one free.
const AT_A_TIME = 3;
const UNANSWERED_IN_A_ROW = 6;
// A server that has lost its media folder is not asked for all of it at every sync.
const RETRIES_PER_SYNC = 200;
const REPORT_EVERY_MS = 250;

/** Brings the library in line with a list of files, a few downloads at a time. */
export class DownloadQueue {
  private stored: ReadonlyMap<string, number> = new Map();
  private missing = new Set<string>();
  /** The next one is last. */
  private waiting: string[] = [];
  private readonly running = new Map<string, AbortController>();
  /** The longest ago is first. */
  private readonly failed = new Set<string>();
  private unanswered = 0;
  private tally = {total: 0, bytes: 0, isDiskFull: false};
  private nextReport?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly library: MediaLibrary,
    private readonly http: Http,
    private readonly onStatus: (status: MediaStatus) => void,
  ) {}

  /** Removes what is not wanted, and finds out what is missing. */
  async takeStock(wanted: ReadonlySet<string>): Promise<void> {
    // A folder that cannot be read says so again at the first download.
    this.stored = await this.library.files().catch(() => new Map());
    const unused: string[] = [];
    let bytes = 0;
    await unhurriedly(this.stored, ([name, size]) =>
      wanted.has(name) ? (bytes += size) : unused.push(name),
    );
    this.tally.bytes = bytes;
    const missing = new Set<string>();
    await unhurriedly(
      wanted,
      name => this.stored.has(name) || missing.add(name),
    );
    this.missing = missing;
    this.tally.total = wanted.size;
    await Promise.allSettled([this.library.remove(unused)]);
  }

  /** What failed before goes last, so that it holds nothing else up. */
  start(): void {
    const {missing, failed} = this;
    const untried = [...missing].filter(name => !failed.has(name));
    const retried = [...failed].filter(name => missing.has(name));
    this.waiting = untried.concat(retried.slice(0, RETRIES_PER_SYNC)).reverse();
    this.unanswered = 0;
    this.tally.isDiskFull = false;
    this.advance();
  }

  stop(): void {
    this.waiting = [];
    this.running.forEach(download => download.abort());
  }

  report(): void {
    clearTimeout(this.nextReport);
    this.nextReport = undefined;
    this.onStatus({
      ...this.tally,
      done: this.tally.total - this.missing.size,
      isDownloading: this.running.size > 0,
    });
  }

  private advance(): void {
    while (this.running.size < AT_A_TIME && this.waiting.length > 0) {
      const name = this.waiting.pop() as string;
      if (!this.running.has(name)) {
        this.download(name);
      }
    }
  }

  private async download(name: string): Promise<void> {
    const download = new AbortController();
    this.running.set(name, download);
    this.failed.delete(name);
    const bytesBefore = this.stored.get(name) ?? 0;
    try {
      await this.library.obtain(name, this.http, download.signal);
      this.missing.delete(name);
      this.tally.bytes += (this.stored.get(name) ?? 0) - bytesBefore;
      this.unanswered = 0;
    } catch (error) {
      if (!download.signal.aborted) {
        this.noteFailure(name, error);
      } else if (this.waiting.length > 0) {
        // Stopped, and started again before it had wound down.
        this.waiting.push(name);
      }
    }
    this.running.delete(name);
    this.advance();
    if (this.running.size === 0) {
      this.report();
    } else {
      this.nextReport ??= setTimeout(() => this.report(), REPORT_EVERY_MS);
    }
  }

  private noteFailure(name: string, error: unknown): void {
    this.failed.add(name);
    this.tally.isDiskFull ||= error instanceof StorageError;
    this.unanswered = error instanceof ServerError ? 0 : this.unanswered + 1;
    if (this.tally.isDiskFull || this.unanswered >= UNANSWERED_IN_A_ROW) {
      this.waiting = [];
    }
  }
}
