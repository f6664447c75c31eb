const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin<{ path: string, text: string }>} */
module.exports = (config, { path, text }) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, path);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, text);
      return mod;
    },
  ]);
