import {mkdir} from 'node:fs/promises';

import {buildApp} from './app';
import {folderStore} from './fileStore';
import {migrate} from './migrations';
import {connectPostgres, readDatabaseMark} from './postgres';
import {opensRecords} from './records';
import {readSettings} from './settings';
import {smsByMail} from './sms';
import {createVault} from './vault';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const db = connectPostgres(settings.DATABASE_URL);
  await migrate(db).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `The database at DATABASE_URL cannot be used: ${error.message || error.code}`,
    );
  });

  const vault = createVault(settings.DATA_KEY);
  if (!(await opensRecords({db, vault})))
    throw new Error(
      'DATA_KEY is not the key that this database was written with',
    );
  await mkdir(settings.FILES_DIR, {recursive: true}).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(`FILES_DIR cannot be used: ${error.code}`);
    },
  );

  const app = await buildApp(
    {
      db,
      databaseMark: () => readDatabaseMark(db),
      files: folderStore(settings.FILES_DIR),
      vault,
      sendSms: smsByMail(settings),
      now: () => new Date(),
    },
    {level: 'warn'},
  );
  app.addHook('onClose', () => db.destroy());
  process.once('SIGINT', () => app.close());
  process.once('SIGTERM', () => app.close());
  console.log(
    `Jamabaki is serving on ${await app.listen({host: settings.HOST, port: settings.PORT})}`,
  );
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
