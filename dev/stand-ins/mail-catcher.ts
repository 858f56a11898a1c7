import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {type ParsedMail, simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** An error for `beforeTaking` to throw: 5xx refuses a mail for good, 4xx for now. */
export const smtpRefusal = (responseCode: number, message: string): Error =>
  Object.assign(new Error(message), {responseCode});

/** A real SMTP server on loopback that keeps every mail, and sends none on. */
export class MailCatcher {
  readonly mails: ParsedMail[] = [];
  /** Throw to refuse a mail, or wait to keep it in flight. */
  beforeTaking: (mail: ParsedMail) => void | Promise<void> = () => {};

  private readonly arrivals = new EventEmitter();
  private server?: SMTPServer;
  private port = 0;

  static async start(): Promise<MailCatcher> {
    const catcher = new MailCatcher();
    await catcher.resume();
    return catcher;
  }

  /** For `SMTP_URL`. */
  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** After `stop`, it comes back on the same port. */
  async resume(): Promise<void> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: (stream, _session, answer) =>
        simpleParser(stream)
          .then(mail => this.take(mail))
          .then(() => answer(), answer),
    });
    // A sender that dies in the middle of a mail is no fault of the catcher's.
    this.server.on('error', () => {});
    const listener = this.server.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
  }

  stop(): Promise<void> {
    return new Promise(resolve => this.server?.close(resolve));
  }

  /** Waits until it holds this many. */
  async received(count: number): Promise<ParsedMail[]> {
    while (this.mails.length < count) {
      await once(this.arrivals, 'mail');
    }
    return this.mails;
  }

  private async take(mail: ParsedMail): Promise<void> {
    await this.beforeTaking(mail);
    this.mails.push(mail);
    this.arrivals.emit('mail');
  }
}
