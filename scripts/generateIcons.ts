import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/ui/theme/palette';
import { findChromium } from './findChromium';

type IconStyle = {
  sizePx: number;
  /** The diameter of the mark as a fraction of `sizePx`. */
  markScale: number;
  numeralColor: string;
  recordColor: string;
  /** With a background, the PNG has no alpha channel. */
  backgroundColor?: string;
};

const APP_ICON_SIZE = { sizePx: 1024, markScale: 0.72 };
/** The safe zone of a 108 dp layer is a 66 dp circle, and launchers show 72 dp. */
const ADAPTIVE_ICON_SIZE = { sizePx: 1024, markScale: 52 / 108 };
const SPLASH_SIZE = { sizePx: 1024, markScale: 1 };
/** 24 dp at xxxhdpi. */
const NOTIFICATION_ICON_SIZE = { sizePx: 96, markScale: 1 };

const LIGHT_COLORS = { numeralColor: LIGHT_PALETTE.textPrimary, recordColor: LIGHT_PALETTE.accent };
const DARK_COLORS = { numeralColor: DARK_PALETTE.textPrimary, recordColor: DARK_PALETTE.accent };
const ON_ACCENT_COLORS = { ...DARK_COLORS, recordColor: DARK_PALETTE.background };
const MONOCHROME_COLORS = { numeralColor: 'white', recordColor: 'white' };
const GRAYSCALE_COLORS = { numeralColor: 'white', recordColor: 'darkgray' };

const STYLE_BY_FILE_NAME: Record<string, IconStyle> = {
  'icon.png': { ...APP_ICON_SIZE, ...ON_ACCENT_COLORS, backgroundColor: LIGHT_PALETTE.accent },
  // iOS draws its own background behind the dark icon.
  'icon-dark.png': { ...APP_ICON_SIZE, ...DARK_COLORS },
  'icon-tinted.png': { ...APP_ICON_SIZE, ...GRAYSCALE_COLORS, backgroundColor: 'black' },
  'adaptive-icon-foreground.png': { ...ADAPTIVE_ICON_SIZE, ...ON_ACCENT_COLORS },
  'adaptive-icon-monochrome.png': { ...ADAPTIVE_ICON_SIZE, ...MONOCHROME_COLORS },
  'notification-icon.png': { ...NOTIFICATION_ICON_SIZE, ...MONOCHROME_COLORS },
  'splash-light.png': { ...SPLASH_SIZE, ...LIGHT_COLORS },
  'splash-dark.png': { ...SPLASH_SIZE, ...DARK_COLORS },
};

function createHtml(markSvg: string, style: IconStyle): string {
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; }
      body { background: ${style.backgroundColor ?? 'transparent'}; }
      svg { width: ${style.markScale * 100}vw; }
      svg { --numeral-color: ${style.numeralColor}; --record-color: ${style.recordColor}; }
    </style>
    ${markSvg}`;
}

async function generateIcons(): Promise<void> {
  const markSvg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [fileName, style] of Object.entries(STYLE_BY_FILE_NAME)) {
    await page.setViewportSize({ width: style.sizePx, height: style.sizePx });
    await page.setContent(createHtml(markSvg, style));
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
    console.log(`Wrote assets/${fileName}`);
  }
  await browser.close();
}

void generateIcons();
