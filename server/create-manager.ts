import {text} from 'node:stream/consumers';
import {parseArgs} from 'node:util';
import askPassword from '@inquirer/password';
import {newUserSchema} from '../models/user';
import {ensureManager} from './accounts/users.service';
import {systemClock} from './clock';
import {describeIssues} from './http/describe-issues';
import {Refusal} from './refusal';
import {openServices} from './services';
import {readSettings} from './settings';
import {runCommand, StartupError} from './startup';

const readPassword = async (): Promise<string> =>
  process.stdin.isTTY
    ? askPassword({message: 'Password'})
    : (await text(process.stdin)).replace(/\r?\n$/, '');

runCommand(async () => {
  const {values} = parseArgs({
    options: {email: {type: 'string'}, name: {type: 'string'}},
    strict: false,
  });
  if (!values.email || !values.name) {
    throw new StartupError(
      'Usage: npm run create-manager -- --email EMAIL --name NAME',
    );
  }
  const settings = readSettings();
  const manager = newUserSchema.safeParse({
    ...values,
    role: 'manager',
    password: await readPassword(),
  });
  if (!manager.success) {
    throw new StartupError(describeIssues(manager.error.issues));
  }
  const services = await openServices(settings, systemClock);
  try {
    const outcome = await ensureManager(services, manager.data);
    console.log(
      outcome === 'created'
        ? `${manager.data.email} can now sign in as a manager.`
        : `${manager.data.email} has a new password.`,
    );
  } catch (error) {
    throw error instanceof Refusal ? new StartupError(error.message) : error;
  } finally {
    await services.close();
  }
});
