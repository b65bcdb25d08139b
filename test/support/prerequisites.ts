import {chromiumOptions} from '../../dev/chromium';
import {runOnPostgres} from '../../dev/scratchDatabase';

/** Stops the run at once, with a message that names what is missing. */
export default async function checkPrerequisites() {
  chromiumOptions();
  await runOnPostgres('select 1');
}
