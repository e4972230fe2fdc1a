// Redraws the app's icons from mobile/assets/logo.svg. Run it after changing the logo.
import { Buffer } from "node:buffer";
import sharp from "sharp";

const ASSETS = "mobile/assets";
const SIZE = 1024;
const backdrop = Buffer.from(`
  <svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="#5A67D8"/><stop offset="1" stop-color="#764BA2"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#brand)"/>
  </svg>`);

const logo = `${ASSETS}/logo.svg`;
const icon = await sharp(backdrop)
  .composite([{ input: logo }])
  .png()
  .toBuffer();

// The App Store refuses an icon with an alpha channel.
await sharp(icon).removeAlpha().toFile(`${ASSETS}/icon.png`);
await sharp(icon).resize(96).toFile(`${ASSETS}/favicon.png`);
await sharp(logo).toFile(`${ASSETS}/splash.png`);

// Android's launchers crop a third away.
const margin = 160;
await sharp(logo)
  .resize(SIZE - 2 * margin)
  .extend({ top: margin, right: margin, bottom: margin, left: margin, background: "#0000" })
  .toFile(`${ASSETS}/adaptive-icon.png`);
