/** `npm run move-owner -- OLD NEW`, for an owner who has lost their number. */
import {readPhone} from '@domain/phone';
import {moveOwner} from './owners';
import {connectPostgres} from './postgres';
import {readSettings} from './settings';

async function run(numbers: string[]): Promise<void> {
  const [oldPhone, newPhone] = numbers.map(typed => readPhone(typed));
  if (numbers.length !== 2 || !oldPhone || !newPhone)
    throw new Error(
      'Give the old number and the new one, each with its country code: npm run move-owner -- +923001234567 +923007654321',
    );

  const db = connectPostgres(readSettings(process.env).DATABASE_URL);
  try {
    await moveOwner({db, now: () => new Date()}, oldPhone, newPhone);
  } finally {
    await db.destroy();
  }
  console.log(
    `${newPhone} now owns the shop and can sign in. ${oldPhone} is signed out everywhere.`,
  );
}

run(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exit(1);
});
