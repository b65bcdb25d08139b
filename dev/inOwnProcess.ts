import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {ROOT} from './expo';

/** Runs a script that calls `answerWith` in a new Node process, and gives its answer. */
export async function inOwnProcess<Answer>(
  script: string,
  job: unknown,
  nodeFlags: string[] = [],
): Promise<Answer> {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [...nodeFlags, '--require', 'tsx/cjs', script, JSON.stringify(job)],
    {cwd: ROOT},
  );
  return JSON.parse(stdout);
}

export async function answerWith<Job>(
  work: (job: Job) => Promise<unknown>,
): Promise<void> {
  console.log(JSON.stringify(await work(JSON.parse(process.argv[2]))));
}
