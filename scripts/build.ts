import { buildDesktop, buildServer, SERVER_OUTPUT_DIRECTORY } from './buildSteps';

const target = process.argv[2];
if (target !== 'server' && target !== 'desktop') throw new Error('the argument must be "server" or "desktop"');
await (target === 'server' ? buildServer : buildDesktop)(SERVER_OUTPUT_DIRECTORY);
console.log(`Built the ${target} in ${SERVER_OUTPUT_DIRECTORY}`);
