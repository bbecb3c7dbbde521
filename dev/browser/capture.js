// In a browser view-shot paints on white and loses the typefaces inside an SVG; a phone does neither.
import { toBlob } from 'html-to-image';

const unquoted = (family) => family.replace(/["']/g, '').trim();

async function asDataUrl(address) {
  const blob = await (await fetch(address)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

// html-to-image looks for typefaces on HTML elements only.
async function embedTypefaces(node) {
  const used = new Set(
    [...node.querySelectorAll('div, span, text, tspan')].flatMap((element) =>
      getComputedStyle(element).fontFamily.split(',').map(unquoted)
    )
  );
  const faces = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSFontFaceRule && used.has(unquoted(rule.style.fontFamily)))
    .map(async ({ cssText }) => {
      const [, address] = cssText.match(/url\("(.+?)"\)/);
      return cssText.replace(address, await asDataUrl(address));
    });
  return (await Promise.all(faces)).join('\n');
}

export const capture = {
  async toPng({ current: node }, { width, height }) {
    const blob = await toBlob(node, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
      fontEmbedCSS: await embedTypefaces(node)
    });
    return new Uint8Array(await blob.arrayBuffer());
  }
};
