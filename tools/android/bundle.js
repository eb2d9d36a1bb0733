import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';

const PLAIN_BUNDLE = '.cache/android-bundle';
const SCREENS_ENTRY = '/app/AndroidRoot.jsx';

function bundleFile(exportFolder, extension) {
  const folder = `${exportFolder}/_expo/static/js/android`;
  return `${folder}/${readdirSync(folder).find((name) => name.endsWith(extension))}`;
}

export const bytecodeBytes = () => statSync(bundleFile('dist', '.hbc')).size;

/** Metro ends each module with its id and the ids that it requires, in the source map's order. */
function readModules() {
  const code = readFileSync(bundleFile(PLAIN_BUNDLE, '.js'), 'utf8');
  const { sources } = JSON.parse(readFileSync(bundleFile(PLAIN_BUNDLE, '.map'), 'utf8'));
  const endings = [...code.matchAll(/\},(\d+),\[([\d,nul]*)\]\);$/gm)];
  const paths = sources.slice(sources.indexOf('/index.js'));
  if (paths.length !== endings.length) throw new Error('The bundle does not match its source map');
  const modules = new Map(
    endings.map(([, id, requires], index) => [
      id,
      { path: paths[index], requires: requires.match(/\d+/g) ?? [] },
    ]),
  );
  return { modules, startIds: [...code.matchAll(/^__r\((\d+)\)/gm)].map(([, id]) => id) };
}

/**
 * The paths of the release bundle's modules, and of those that a background wake can reach: all that
 * start-up and the task import, without going through the screens' entry. Some of them load lazily.
 */
export function describeBundle() {
  const flags = [
    '--platform',
    'android',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    PLAIN_BUNDLE,
  ];
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'export', ...flags], {
    stdio: 'pipe',
  });
  const { modules, startIds } = readModules();
  const reached = new Set(startIds);
  for (const id of reached) {
    for (const next of modules.get(id).requires) {
      if (!modules.get(next).path.endsWith(SCREENS_ENTRY)) reached.add(next);
    }
  }
  const background = [...reached].map((id) => modules.get(id).path);
  return { all: [...modules.values()].map(({ path }) => path), background };
}

const INTERFACE =
  /^\/(components\/|app\/(?!androidApp))|@react-navigation|lucide|expo-font|google-fonts|\.ttf|reanimated/;

export const isInterfaceModule = (path) => INTERFACE.test(path);
