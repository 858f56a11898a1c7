import type {Clock} from './clock';
import {type Database, openDatabase} from './database/connection';
import {migrate} from './database/migrate';
import {createPostgresStore} from './database/postgres-store';
import {createThrottle, type Throttle} from './http/throttle';
import {type Mailer, smtpMailer} from './mail/mailer';
import {type Geocoder, openGeocoder} from './geocoding/geocoder';
import type {RecordStore} from './records/record-store';
import {noticeRestore} from './recovery/restores';
import type {Settings} from './settings';

/** What sign-in, push and pull need. None of it has to be PostgreSQL. */
export interface CoreServices {
  records: RecordStore;
  clock: Clock;
  /** Left out when email is not set up. */
  mailer?: Mailer;
  throttle: Throttle;
  /** Without one, customers have only the coordinates that they are sent with. */
  geocode?: Geocoder;
}

/** What the whole server is handed. */
export interface Services extends CoreServices {
  database: Database;
  settings: Settings;
  geocode: Geocoder;
  close: () => Promise<void>;
}

/** Connects and migrates. */
export async function openServices(
  settings: Settings,
  clock: Clock,
): Promise<Services> {
  const database = await openDatabase(settings.DATABASE_URL);
  const [geocode] = await Promise.all([openGeocoder(), migrate(database)]);
  await noticeRestore(database, clock());
  return {
    database,
    settings,
    clock,
    geocode,
    records: createPostgresStore(database),
    throttle: createThrottle(database, clock),
    mailer: settings.SMTP_URL
      ? smtpMailer(settings.SMTP_URL, settings.MAIL_FROM)
      : undefined,
    close: () => database.destroy(),
  };
}
