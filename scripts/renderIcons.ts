// Renders the launcher, splash and notification images from assets/images/logo.svg in Chromium.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

const IMAGE_DIRECTORY = 'assets/images';

interface IconVariant {
  fileName: string;
  /** Width and height of the image, in pixels. */
  size: number;
  /** The logo's width as a fraction of `size`. */
  scale: number;
  /** Overrides for the logo, whose first `rect` is its background. */
  css: string;
}

const NO_BACKGROUND = 'rect:first-of-type { display: none }';
/** Android tints these images and reads only their alpha channel. */
const SILHOUETTE = `${NO_BACKGROUND} rect { fill: #fff }`;
/** Keeps the grid's corners inside the circle that every Android launcher mask leaves visible. */
const ADAPTIVE_SCALE = 0.62;

const VARIANTS: IconVariant[] = [
  // iOS rounds the corners itself.
  { fileName: 'icon.png', size: 1024, scale: 1, css: 'rect:first-of-type { rx: 0 }' },
  { fileName: 'adaptive-icon.png', size: 1024, scale: ADAPTIVE_SCALE, css: NO_BACKGROUND },
  { fileName: 'monochrome-icon.png', size: 1024, scale: ADAPTIVE_SCALE, css: SILHOUETTE },
  { fileName: 'notification-icon.png', size: 96, scale: 4 / 3, css: SILHOUETTE },
  { fileName: 'splash-icon.png', size: 512, scale: 1, css: '' },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync(`${IMAGE_DIRECTORY}/logo.svg`, 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH as string | undefined });
  const page = await browser.newPage();
  for (const { fileName, size, scale, css } of VARIANTS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>svg { position: fixed; inset: 0; width: ${size}px; scale: ${scale} } ${css}</style>${logo}`,
    );
    await page.screenshot({ path: `${IMAGE_DIRECTORY}/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
