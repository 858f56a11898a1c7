import type {Download, MediaFolder, OpenFile} from '../../src/device/media';

/** An account's media in memory. */
export class MemoryFolder implements MediaFolder {
  readonly files = new Map<string, Uint8Array>();

  constructor(private readonly send: typeof fetch) {}

  async list(): Promise<Map<string, number>> {
    return new Map([...this.files].map(([name, file]) => [name, file.length]));
  }

  async download(
    name: string,
    {url, check, ...init}: Download,
  ): Promise<number> {
    const reply = await this.send(url, init);
    const file = new Uint8Array(await reply.arrayBuffer());
    check({
      status: reply.status,
      headerNames: [...reply.headers.keys()],
      bytes: file.length,
    });
    this.files.set(name, file);
    return file.length;
  }

  async open(name: string): Promise<OpenFile | undefined> {
    return this.files.has(name)
      ? {uri: `file:///media/${name}`, close() {}}
      : undefined;
  }

  async read(name: string): Promise<Uint8Array | undefined> {
    return this.files.get(name);
  }

  async remove(names: readonly string[]): Promise<void> {
    names.forEach(name => this.files.delete(name));
  }
}
