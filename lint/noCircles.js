const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

// eslint-plugin-import's no-cycle parses every file again, misses the .web twins, and knows no folders.

const ENDINGS = ['.ts', '.tsx', '.web.ts', '.web.tsx'];
const IMPORT =
  /^(?:import|export)( type)? (?:[^';]* from )?'([@.][^']*)'|(?:import|require)\('([@.][^']*)'\)/gm;

/** Files are named from the source folder: features/bills/BillFacts.tsx. */
const featureOf = (file) => /^features\/[^/]+/.exec(file)?.[0];

function importsIn(root, file, text) {
  return [...text.matchAll(IMPORT)].flatMap(({ 1: isType, 2: declared, 3: called, index }) => {
    const source = declared ?? called;
    const base = source.startsWith('@/')
      ? source.slice(2)
      : path.posix.join(path.posix.dirname(file), source);
    return ENDINGS.map((ending) => base + ending)
      .filter((target) => existsSync(path.join(root, target)))
      .map((target) => ({ file, target, isType, index }));
  });
}

function readImports(root) {
  return readdirSync(root, { recursive: true })
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => importsIn(root, file, readFileSync(path.join(root, file), 'utf8')));
}

/** Each kind of circle says which two things an import links, if any. */
const LINKS = {
  features: ({ file, target }) => {
    const ends = [featureOf(file), featureOf(target)];
    return ends[0] && ends[1] && ends[0] !== ends[1] ? ends : null;
  },
  // A type is gone by the time the code runs.
  files: ({ file, target, isType }) => (isType ? null : [file, target]),
};

function graphOf(imports, linkOf) {
  const graph = new Map();
  for (const [from, to] of imports.map(linkOf).filter(Boolean))
    graph.set(from, [...(graph.get(from) ?? []), to]);
  return graph;
}

/** The shortest way from `start` to `goal`, if there is one. */
function findRoute(graph, start, goal) {
  const routes = new Map([[start, [start]]]);
  for (const [node, route] of routes) {
    if (node === goal) return route;
    for (const next of graph.get(node) ?? []) if (!routes.has(next)) routes.set(next, [...route, next]);
  }
  return null;
}

/** An editor keeps ESLint running while files change, so the folder is read again after this long. */
const FRESH_MS = 5000;
let known = { root: null, readAt: 0, graphs: {} };

function graphsOf(root) {
  if (known.root !== root || Date.now() - known.readAt > FRESH_MS) {
    const imports = readImports(root);
    const graphs = Object.entries(LINKS).map(([kind, linkOf]) => [kind, graphOf(imports, linkOf)]);
    known = { root, readAt: Date.now(), graphs: Object.fromEntries(graphs) };
  }
  return known.graphs;
}

module.exports = {
  meta: { type: 'problem', messages: { circle: 'These {{kind}} import each other in a circle: {{route}}.' } },
  create: (context) => ({
    Program() {
      const { sourceCode } = context;
      const root = path.join(context.cwd, 'src');
      const file = path.relative(root, context.filename).replaceAll('\\', '/');
      for (const found of importsIn(root, file, sourceCode.text)) {
        for (const [kind, graph] of Object.entries(graphsOf(root))) {
          const link = LINKS[kind](found);
          const route = link && findRoute(graph, link[1], link[0]);
          if (!route) continue;
          const data = { kind, route: [link[0], ...route].join(' > ') };
          context.report({ loc: sourceCode.getLocFromIndex(found.index), messageId: 'circle', data });
        }
      }
    },
  }),
};
