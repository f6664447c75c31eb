import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';
import type { Realm } from './realm';

const EMPTY_MODULE = /metro-runtime\/src\/modules\/empty-module\.js$/;
/** What interop and `await` ask of any module. */
const PROBES = new Set(['__esModule', 'then']);

type Factory = (...parts: [Realm, unknown, unknown, unknown, { exports: object }, ...unknown[]]) => void;

export interface Bundle {
  script: Script;
  /** Each module's file, in the order of their definitions. */
  files: string[];
}

export function readBundle(path: string): Bundle {
  const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8')) as { sources: string[] };
  return {
    script: new Script(readFileSync(path, 'utf8'), { filename: path }),
    files: sources.slice(sources.indexOf('/index.ts')),
  };
}

/** Stands where production has `undefined`, and reports whatever is done with it. */
function tripwire(report: () => void) {
  const trip = () => {
    report();
    throw new TypeError('This part of a library is not in the bundle');
  };
  return new Proxy(function () {}, { apply: trip, construct: trip, get: trip, has: trip });
}

/**
 * Reports each use of a part that metro.config.js has emptied, also where the app would swallow the error or take
 * `undefined` quietly. A name is caught on the empty module itself, and on each module that passes its names on.
 */
export function watchEmptiedModules(realm: Realm, { files }: Bundle, report: (problem: string) => void) {
  const emptyIndex = files.findIndex((file) => EMPTY_MODULE.test(file));
  const ids: number[] = [];
  let define: (factory: Factory, id: number, dependencies: number[]) => void;

  const missingNames = new Proxy(realm.Object.prototype, {
    get: (target, name, receiver) =>
      typeof name === 'symbol' || name in target || PROBES.has(name)
        ? Reflect.get(target, name, receiver)
        : tripwire(() => report(`"${name}" is used, but metro.config.js has emptied its module`)),
  });

  function defineWatched(factory: Factory, id: number, dependencies: number[]) {
    ids.push(id);
    const watched: Factory = (...parts) => {
      if ([id, ...Object.values(dependencies)].includes(ids[emptyIndex]))
        Object.setPrototypeOf(parts[4].exports, missingNames);
      // Its default export is then a missing name like any other.
      if (id === ids[emptyIndex]) Object.defineProperty(parts[4].exports, '__esModule', { value: true });
      factory(...parts);
    };
    define(watched, id, dependencies);
  }

  Object.defineProperty(realm, '__d', { get: () => defineWatched, set: (metros) => (define = metros) });
  return { moduleAt: (file: string): Record<string, unknown> => realm.__r(ids[files.indexOf(file)]) };
}
