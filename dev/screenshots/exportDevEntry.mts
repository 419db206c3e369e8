import { execSync } from 'node:child_process';
import { renameSync, rmSync } from 'node:fs';

import { DEV_EXPORTS } from './devExports';

for (const { directory, env } of Object.values(DEV_EXPORTS)) {
  execSync('expo export --platform web', { cwd: 'dev', stdio: 'inherit', env: { ...process.env, ...env } });
  rmSync(directory, { recursive: true, force: true });
  renameSync('dev/dist', directory);
}
