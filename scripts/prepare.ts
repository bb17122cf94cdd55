import { execSync } from 'node:child_process';
import { resolve } from 'node:path';
import { buildWeb } from './web-build';

execSync('patch-package', { stdio: ['ignore', 2, 2] });

// An install from a git URL runs no `prepack`, only this, in a clone away from where npm was called.
const calledFrom = resolve(process.env.INIT_CWD ?? '.');
if (!calledFrom.startsWith(process.cwd())) buildWeb('dist');
