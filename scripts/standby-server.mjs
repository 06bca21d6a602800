// Usage: standby-server.mjs LIBRARY..., forked by watch-server.mjs.
import { once } from 'node:events';

const told = once(process, 'message');
// Also when its parent is killed outright, it must not stay behind with the database's lock.
process.on('disconnect', () => process.kill(process.pid));

await Promise.allSettled(process.argv.splice(2, Infinity, 'demo').map((library) => import(library)));
await told;
await import('../dist/csm.js');
