import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts the real server with one business that has a record of every kind. */
export async function startServerProcess() {
  const child = fork(path.join(__dirname, 'serverProcess.mts'), { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const [fixtures] = await Promise.race([once(child, 'message'), exit]);
  if (!fixtures?.url) throw new Error(`the server process exited with code ${child.exitCode}`);
  return {
    ...fixtures,
    async close() {
      child.disconnect();
      await exit;
    },
  };
}
