// Usage: node scripts/set-up.js install | web | rebuild-web | package
import { relative } from 'node:path';
import { buildWeb, buildWebIfStale, installIfNeeded, ROOT, run } from './checkout.js';

const goal = process.argv[2];

// npm runs `prepare` to pack, to install from git, and also after an install in the checkout, which needs no package.
const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
const isInstallInCheckout =
  !['pack', 'publish'].includes(command) && !relative(ROOT, startedIn).startsWith('..');
if (goal === 'package' && isInstallInCheckout) process.exit();

installIfNeeded();
if (goal === 'rebuild-web') buildWeb();
if (goal === 'web' || goal === 'package') buildWebIfStale();
if (goal === 'package') run('node --import tsx scripts/bundle-server.js');
