import { existsSync } from 'node:fs';
import { filesUnder } from './files-under';
import { fileOnDisk, inspectFiles } from './inspect-files';

const USAGE = `Usage: npm run -s inspect -- PATH...

Runs files, folders and zips through the app's import, and prints what it makes of them as JSON.`;

function refuse(message: string): never {
  console.error(message);
  process.exit(2);
}

// npm runs scripts in the project's folder, and says where it was called from.
process.chdir(process.env.INIT_CWD ?? '.');

const paths = process.argv.slice(2);
if (paths.includes('--help') || paths.includes('-h')) {
  console.log(USAGE);
} else {
  if (paths.length === 0) refuse(USAGE);
  const missing = paths.find((path) => !existsSync(path));
  if (missing !== undefined) refuse(`There is no file or folder at "${missing}".\n\n${USAGE}`);
  void inspectFiles(paths.flatMap(filesUnder).map(fileOnDisk)).then((result) =>
    console.log(JSON.stringify(result, null, 2)),
  );
}
