import {setTimeout as pause} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';
import {text} from '../../models/fields';
import {LIMITS} from '../../models/limits';
import {DAY_MS} from '../../rules/calendar';
import type {HttpServer} from '../http/http-server';
import {Refusal} from '../refusal';
import {repeat, repeatWhileRunning} from '../repeat';
import type {Services} from '../services';
import {confirmationMail} from './confirmation-mail';
import {linkMail} from './link-mail';
import {claimMail, putOffMail, type QueuedMail, settleMail} from './mail-queue';
import {Undeliverable} from './mailer';
import {reportOutcomes} from './report-outcomes';

const POLL_MS = 1000;
const AT_ONCE = 4;
/** How long after a server dies in the middle of a mail another takes it up. */
const CLAIM_MS = 20_000;
const RENEW_MS = 4000;
const FIRST_RETRY_MS = 1000;
const RETRY_GROWTH = 1.5;
const LONGEST_RETRY_MS = 5 * 60_000;
const GIVE_UP_DAYS = 3;

const after = ({clock}: Services, delayMs: number): Date =>
  new Date(clock().getTime() + delayMs);

async function send(services: Services, queued: QueuedMail): Promise<void> {
  if (!services.mailer) {
    throw new Undeliverable('Email is not set up on this server.');
  }
  const compose = queued.kind === 'link' ? linkMail : confirmationMail;
  await services.mailer.send(queued.id, await compose(services, queued));
}

/** Why a mail that met this error is given up, or nothing if it gets another try. */
function verdictOn(
  services: Services,
  queued: QueuedMail,
  error: Error,
): string | undefined {
  const message = text(LIMITS.note).parse(error.message.slice(0, 500));
  if (error instanceof Undeliverable || error instanceof Refusal) {
    return message;
  }
  return queued.queuedAt <= after(services, -GIVE_UP_DAYS * DAY_MS)
    ? `It could not be sent in ${GIVE_UP_DAYS} days: ${message}`
    : undefined;
}

function recordAttempt(
  services: Services,
  queued: QueuedMail,
  error: Error | undefined,
): Promise<void> {
  const failure = error && verdictOn(services, queued, error);
  const delayMs = Math.min(
    FIRST_RETRY_MS * RETRY_GROWTH ** (queued.attempts - 1),
    LONGEST_RETRY_MS,
  );
  return error && !failure
    ? putOffMail(services.database, queued.id, after(services, delayMs))
    : settleMail(services.database, queued.id, failure);
}

async function attempt(
  services: Services,
  log: FastifyBaseLogger,
  queued: QueuedMail,
): Promise<void> {
  const letGo = repeat(RENEW_MS, log, () =>
    putOffMail(services.database, queued.id, after(services, CLAIM_MS)),
  );
  const error = await send(services, queued).then(
    () => undefined,
    (thrown: Error) => thrown,
  );
  await letGo();
  if (error) {
    log.warn(`A mail was not sent: ${error.message}`);
  }
  // A mail whose sending is not recorded goes again, so a cut connection gets a second chance.
  const record = (): Promise<void> => recordAttempt(services, queued, error);
  await record().catch(() => pause(POLL_MS).then(record));
}

/** Sends what is due, until nothing is or the server is stopping. */
export async function deliverDueMail(
  services: Services,
  log: FastifyBaseLogger,
  stop?: AbortSignal,
): Promise<void> {
  let claimed: QueuedMail[];
  do {
    claimed = await claimMail(services.database, {
      now: services.clock(),
      until: after(services, CLAIM_MS),
      limit: AT_ONCE,
    });
    await Promise.all(
      claimed.map(queued =>
        attempt(services, log, queued).catch(error => log.warn(error)),
      ),
    );
    await reportOutcomes(services);
  } while (claimed.length === AT_ONCE && !stop?.aborted);
}

/** Works through the queue while the server runs. Closing it lets the mail in flight finish. */
export function keepDeliveringMail(
  server: HttpServer,
  services: Services,
): void {
  repeatWhileRunning(server, POLL_MS, stop =>
    deliverDueMail(services, server.log, stop),
  );
}
