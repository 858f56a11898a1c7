// npm run keep-release
import {execFileSync} from 'node:child_process';
import {cp, mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {sql} from 'kysely';
import {version} from '../../package.json';
import {runCommand} from '../../server/startup';
import {
  type PostgresServer,
  startPostgresServer,
} from '../testing/postgres-server';
import {askEverything, atFixedAddress, playSampleDay} from './sample-day';

/** Plain statements, without the settings and psql commands that tie a dump to one version of PostgreSQL. */
async function portableDump({services}: PostgresServer): Promise<string> {
  // Loading it stands for an upgrade in place, which is no restore.
  await sql`update sync_state set identity = null`.execute(services.database);
  const options = ['--column-inserts', '--no-owner', '--no-privileges'];
  return execFileSync('pg_dump', [...options, services.settings.DATABASE_URL])
    .toString()
    .replace(/^(--|\\|SET |SELECT pg_catalog\.set_config).*\n+/gm, '')
    .replace(/;\n+/g, ';\n');
}

runCommand(async () => {
  const folder = path.join(__dirname, version);
  const server = await startPostgresServer();
  try {
    const manager = atFixedAddress(server, server.manager);
    const {disks, secrets} = await playSampleDay(manager);
    const files = {
      'device.json': {
        at: server.clock.now(),
        secrets: [...secrets],
        disks: [...disks].map(([name, disk]) => [name, [...disk]]),
      },
      'answers.json': await askEverything(manager),
    };
    await rm(folder, {recursive: true, force: true});
    await mkdir(folder);
    await writeFile(`${folder}/database.sql`, await portableDump(server));
    await cp(server.services.settings.MEDIA_DIR, `${folder}/uploads`, {
      recursive: true,
    });
    for (const [name, content] of Object.entries(files)) {
      await writeFile(`${folder}/${name}`, JSON.stringify(content));
    }
    execFileSync('npx', ['prettier', '--write', `${folder}/*.json`]);
  } finally {
    await server.close();
  }
});
