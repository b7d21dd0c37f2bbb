import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium';

const BLACK = '#000';
const WHITE = '#fff';

/** A watch with the sound of a tick below its hands, about the origin. It reaches 430 up and down. */
const watch = (ink: string) => `
  <mask id="beside-the-case">
    <rect x="-500" y="-500" width="1000" height="1000" fill="${WHITE}"/><circle r="318" fill="${BLACK}"/>
  </mask>
  <g fill="${ink}" stroke="${ink}" stroke-linejoin="round" stroke-linecap="round">
    <path mask="url(#beside-the-case)" stroke-width="44"
      d="M-108-408H108L146-230H-146ZM-108 408H108L146 230H-146Z"/>
    <rect x="310" y="-52" width="50" height="104" rx="18" stroke="none"/>
    <circle r="262" fill="none" stroke-width="64"/>
    <path fill="none" stroke-width="46" d="M-94-74L0 0L124-114"/>
    <circle r="36" stroke="none"/>
    <path stroke-width="28" d="M-96 122v16M-48 106v48M0 86v88M48 106v48M96 122v16"/>
  </g>`;

/** `scale` 1 fills the square's height. */
const ICONS = [
  { name: 'icon', size: 1024, scale: 0.78, ink: WHITE, ground: BLACK },
  // Launchers crop this to a circle of 61% at worst, and tint it for themed icons.
  { name: 'android-foreground', size: 1024, scale: 0.56, ink: WHITE },
  { name: 'notification', size: 96, scale: 0.96, ink: WHITE },
  { name: 'splash-light', size: 512, scale: 0.9, ink: BLACK },
  { name: 'splash-dark', size: 512, scale: 0.9, ink: WHITE },
  { name: 'favicon', size: 96, scale: 0.92, ink: WHITE, ground: BLACK, corner: 190 },
];

/** Redraws the PNG files in assets/. */
async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const { name, size, scale, ink, ground = 'none', corner = 0 } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <svg viewBox="-430 -430 860 860" style="position: fixed; inset: 0">
        <rect x="-430" y="-430" width="860" height="860" rx="${corner}" fill="${ground}"/>
        <g transform="scale(${scale})">${watch(ink)}</g>
      </svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
