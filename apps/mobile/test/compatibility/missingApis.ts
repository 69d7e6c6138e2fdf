import { createRequire } from 'node:module';

import { build } from 'esbuild';

const compatData = createRequire(import.meta.url)('@mdn/browser-compat-data');

export const LANGUAGE_APIS = {
  ...compatData.javascript.builtins,
  WebAssembly: compatData.webassembly.api,
};
export const WEB_APIS = { ...compatData.api.Window, ...compatData.api };

const ITERATOR_HELPER_CALL =
  /\.((keys|values|entries)\(\)|matchAll\([^()]*\))\.(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)\(/;

function listFeatures(group) {
  return Object.entries(group)
    .map(([key, feature]) => [key.replace(/_static$/, ''), feature])
    .filter(([name, feature]) => feature.__compat && /^[a-z\d]+$/i.test(name));
}

function isSupported(feature, versionsByBrowser) {
  return Object.entries(versionsByBrowser).every(([browser, version]) =>
    [feature.__compat.support[browser]]
      .flat()
      .filter((entry) => !entry.prefix && !entry.alternative_name && !entry.flags)
      .some(({ version_added }) => parseFloat(String(version_added).replace('≤', '')) <= version),
  );
}

/**
 * Returns the globals and static members, as `paths`, and the methods that a browser in
 * `versionsByBrowser` lacks. A method counts only if no supported interface has one of that name.
 */
export function listMissingApis(apis, versionsByBrowser) {
  const paths = [];
  const methodNames = new Set();
  const supportedNames = new Set();
  for (const [globalName, feature] of listFeatures(apis)) {
    if (!isSupported(feature, versionsByBrowser)) {
      paths.push(globalName);
      continue;
    }
    for (const [name, member] of listFeatures(feature)) {
      if (isSupported(member, versionsByBrowser)) {
        supportedNames.add(name);
      } else {
        paths.push(`${globalName}.${name}`);
        methodNames.add(name);
      }
    }
  }
  return { paths, methodNames: [...methodNames].filter((name) => !supportedNames.has(name)) };
}

/** Returns the package name of a dependency's module, and the file name of any other. */
function getOwnerName(modulePath: string) {
  return /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? modulePath.split('/').at(-1);
}

/** Bundles with `buildOptions` and returns each use of a missing API as `<owner>: <API>`. */
export async function findApiUses(buildOptions, { paths, methodNames }) {
  // esbuild replaces only references to globals, never a local variable of the same name.
  const definitions = paths.flatMap((apiPath) =>
    ['', 'globalThis.', 'window.', 'self.'].map((prefix) => [
      prefix + apiPath,
      `MISSING_${apiPath.replace('.', '$')}`,
    ]),
  );
  const { outputFiles } = await build({
    bundle: true,
    write: false,
    format: 'esm',
    outdir: 'unused',
    logLevel: 'silent',
    ...buildOptions,
    define: { ...Object.fromEntries(definitions), ...buildOptions.define },
  });

  // A module's namespace, which esbuild names `<name>_exports`, and zod's `z` are not built-ins.
  const methodCall = new RegExp(
    `(?<!_exports\\d*|\\bz\\d*|this|\\.)\\.(${methodNames.join('|')})\\(`,
    'g',
  );
  const uses = new Set();
  let ownerName;
  for (const line of outputFiles.flatMap(({ text }) => text.split('\n'))) {
    const modulePath = /^\/\/ (\S+)$/.exec(line)?.[1];
    if (modulePath) ownerName = getOwnerName(modulePath);
    if (/^\s*(\/\/|\/?\*)/.test(line)) continue;
    for (const [, name] of line.matchAll(/\bMISSING_([\w$]+)/g)) {
      if (paths.includes(name.replace('$', '.')))
        uses.add(`${ownerName}: ${name.replace('$', '.')}`);
    }
    for (const [, name] of line.matchAll(methodCall)) uses.add(`${ownerName}: ${name}()`);
    if (ITERATOR_HELPER_CALL.test(line)) uses.add(`${ownerName}: iterator helper`);
  }
  return [...uses].sort();
}
