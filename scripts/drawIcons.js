// node scripts/drawIcons.js: redraws assets/icons/ from the mark in constants/brand.js.
import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { BRAND_BLUE, MARK_PANES } from '../constants/brand.js';
import { chromiumOptions } from './chromium.js';

const WHITE = { fill: '#FFFFFF', stroke: '#FFFFFF' };

// `span` is how many of the mark's units the picture covers. Android shows only the middle two
// thirds of an adaptive icon, and masks a splash icon to a circle.
const ICONS = {
  icon: { size: 1024, span: 100, background: BRAND_BLUE },
  'icon-dark': { size: 1024, span: 100 },
  adaptive: { size: 1024, span: 150 },
  monochrome: { size: 1024, span: 150, paint: WHITE },
  splash: { size: 1024, span: 100 },
  favicon: { size: 96, span: 86, background: BRAND_BLUE, borderRadius: '22%' }
};

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
for (const [name, { size, span, paint, ...style }] of Object.entries(ICONS)) {
  const viewBox = [-span / 2, -span / 2, span, span].join(' ');
  const panes = MARK_PANES.map((pane) => createElement('path', { ...pane, ...paint }));
  const svg = createElement('svg', { width: size, height: size, viewBox, style }, ...panes);
  await page.setContent(renderToStaticMarkup(svg));
  const path = join(import.meta.dirname, '../assets/icons', `${name}.png`);
  await page.locator('svg').screenshot({ path, omitBackground: true });
}
await browser.close();
