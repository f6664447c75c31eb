import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';
import { compiledAhead } from './compiledAhead';

const PATHS = [
  '/app/index.ts',
  '/app/src/state/bills.ts',
  '/app/node_modules/react-dom/client.js',
  '/app/node_modules/other/src/state/index.js',
];

const SOURCE = [
  'var __d=(factory,id)=>log.push(id),__r=()=>log.push("start");',
  '__d(function(){},0,[1,2]);',
  '__d(function(){`two\nlines`},1,[]);',
  '__d(function(){},2,{"0":3,"paths":{}});',
  '__d(function(){},3,[null]);',
  '__r(0);',
].join('\n');

const BUNDLE = { type: 'js', filename: 'web/index-1.js', source: SOURCE, metadata: {} };
const WORKER = { ...BUNDLE, filename: 'web/worker-2.js', metadata: { isAsync: true } };

const serialize = (platform: string, output: unknown) =>
  compiledAhead(async () => output)(
    PATHS[0],
    [],
    { transformOptions: { platform }, dependencies: new Map(PATHS.map((path) => [path, {}])) },
    { projectRoot: '/app', createModuleId: (path: string) => PATHS.indexOf(path) },
  );

test('each module is defined once, on its own line, and the app starts after the last', async () => {
  const { artifacts } = await serialize('web', { artifacts: [BUNDLE] });
  const page = { log: [] };
  const scripts = artifacts.map(({ filename, source }) => {
    runInNewContext(source, page);
    expect(source.split('\n')).toHaveLength(SOURCE.split('\n').length);
    return [filename, source.startsWith('//# allFunctionsCalledOnLoad\n'), page.log.splice(0)];
  });
  expect(scripts).toEqual([
    ['web/index-1.js', false, [0, 3]],
    ['web/app-1.js', true, [1]],
    ['web/libraries-1.js', true, [2, 'start']],
  ]);
});

test("leaves alone SQLite's worker, a phone's bundle and the development server's", async () => {
  expect(await serialize('web', { artifacts: [WORKER] })).toEqual({ artifacts: [WORKER] });
  expect(await serialize('android', { artifacts: [BUNDLE] })).toEqual({ artifacts: [BUNDLE] });
  expect(await serialize('web', SOURCE)).toBe(SOURCE);
});
