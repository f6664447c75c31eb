// Draws every icon in assets/ from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { LIGHT } from '../src/design/tokens';
import { chromiumOptions } from './chromium';

const ICONS = [
  { file: 'icon', size: 1024, scale: 0.74, background: LIGHT.bar },
  { file: 'favicon', size: 64, scale: 0.9, background: LIGHT.bar },
  { file: 'splash-icon', size: 512, scale: 0.8 },
  // Android may crop all but a circle two thirds as wide.
  { file: 'adaptive-icon', size: 1024, scale: 0.54 },
  { file: 'monochrome-icon', size: 1024, scale: 0.54, isWhite: true },
  { file: 'notification-icon', size: 96, scale: 1, isWhite: true },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const mark = readFileSync('assets/mark.svg', 'utf8');
  for (const { file, size, scale, background, isWhite } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? 'none'} }
      svg { width: ${scale * 100}vw } ${isWhite ? '#alert { fill: #fff }' : ''}</style>${mark}`);
    await page.screenshot({ path: `assets/${file}.png`, omitBackground: !background });
  }
  await browser.close();
}

void main();
