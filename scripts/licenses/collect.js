import { readdirSync, readFileSync } from 'node:fs';
import { DATA_CREDITS, FONT_CREDITS } from './credits.js';

const ROOT_URL = new URL('../../', import.meta.url);
const MODULES_URL = new URL('node_modules/', ROOT_URL);

const readText = (path, baseUrl) => readFileSync(new URL(path, baseUrl), 'utf8');

/** Splits hard-wrapped text into paragraphs that reflow at any width, without horizontal rules. */
export const splitParagraphs = (text) =>
  text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

function describeDependency(packageName) {
  const { license } = JSON.parse(readText(`${packageName}/package.json`, MODULES_URL));
  const licenseFile = readdirSync(new URL(packageName, MODULES_URL))
    .sort()
    .find((fileName) => /^licen[cs]e/i.test(fileName));
  return {
    name: packageName,
    license,
    url: `https://www.npmjs.com/package/${packageName}`,
    ...(licenseFile
      ? { licensePath: `${packageName}/${licenseFile}` }
      : { notice: `Licensed under ${license}: https://spdx.org/licenses/${license}.html` })
  };
}

function resolveCredit({ id, name, license, url, copyright, licensePath, notice }) {
  const paragraphs = splitParagraphs(notice ?? readText(licensePath, MODULES_URL));
  return {
    id,
    name,
    license,
    url,
    paragraphs: copyright ? [copyright, ...paragraphs] : paragraphs
  };
}

/** The credits of the Licenses screen by section, with license texts from the installed packages. */
export function collectLicenses() {
  const { dependencies } = JSON.parse(readText('package.json', ROOT_URL));
  return {
    data: DATA_CREDITS.map(resolveCredit),
    fonts: FONT_CREDITS.map(resolveCredit),
    software: Object.keys(dependencies).map(describeDependency).map(resolveCredit)
  };
}
