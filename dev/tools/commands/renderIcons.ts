import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { resolveRepositoryPath } from '../resolveRepositoryPath';

const SIZE_PX = 1024;
/** Android masks an adaptive icon and a splash icon to a circle. The mark must fit inside it. */
const ADAPTIVE_ICON_SCALE = 0.62;
const SPLASH_SCALE = 0.95;

const FLAT_CSS = '.shadow { display: none }';
const MONOCHROME_CSS = `
  .shadow, .scent { display: none }
  .flower, .flower-center, .cloud { fill: #FFF }
  .behind-cloud { mask: url(#cloud-gap) }
  .cloud { mask: url(#scent-gap) }`;
const LIGHT_SPLASH_CSS = `${FLAT_CSS} .flower { fill: #059669 }`;
const DARK_SPLASH_CSS = `${FLAT_CSS} .flower { fill: #34D399 }`;

const mark = readFileSync(resolveRepositoryPath('dev/tools/icons/mark.svg'), 'utf8');
const background = readFileSync(resolveRepositoryPath('dev/tools/icons/background.svg'), 'utf8');

function styleMark(scale: number, css = ''): string {
  const offset = (SIZE_PX * (1 - scale)) / 2;
  return `<style>${css}</style><g transform="translate(${offset} ${offset}) scale(${scale})">${mark}</g>`;
}

const contentsByFileName = {
  'icon.png': background + mark,
  'adaptive-icon-background.png': background,
  'adaptive-icon-foreground.png': styleMark(ADAPTIVE_ICON_SCALE),
  'adaptive-icon-monochrome.png': styleMark(ADAPTIVE_ICON_SCALE, MONOCHROME_CSS),
  'splash-light.png': styleMark(SPLASH_SCALE, LIGHT_SPLASH_CSS),
  'splash-dark.png': styleMark(SPLASH_SCALE, DARK_SPLASH_CSS),
};

for (const [fileName, contents] of Object.entries(contentsByFileName)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}">${contents}</svg>`;
  writeFileSync(resolveRepositoryPath('app/assets', fileName), new Resvg(svg).render().asPng());
}
