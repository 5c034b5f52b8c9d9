// Draws the app's mark, a walker inside the goal ring, for both native projects.
const {writeFile} = require('node:fs/promises');
const {join} = require('node:path');
const sharp = require('sharp');

const NAVY = '#133E87';
const ORANGE = '#FF8C00';
const SKY = '#B1F0F7';

// On Android's 108-unit canvas, of which launchers always show a circle of 66.
const STROKES = {
  ring: ['M54,26 A28,28 0 1 1 32.5,36', ORANGE, 5],
  head: ['M56,36.4 a2,2 0 1 1 0,4 a2,2 0 1 1 0,-4', NAVY, 4.2],
  trunk: ['M54.6,47 L53,56', NAVY, 6.4],
  arms: ['M44.5,55 L47.5,48.8 L54.6,46 L59,52 L64.5,54', NAVY, 3.4],
  legs: ['M45,70 L50,64 L52.6,56 L58.4,62.4 L60.6,70.4', NAVY, 4.2],
};

const eachStroke = draw => Object.values(STROKES).map(draw).join('\n');

const vectorDrawable = `<!-- Drawn by scripts/drawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
${eachStroke(
  ([path, colour, width]) => `    <path
        android:pathData="${path}"
        android:strokeColor="${colour}"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="${width}" />`,
)}
</vector>
`;

const GROUND = `
  <linearGradient id="ground" x2="1" y2="1">
    <stop stop-color="#FFFFFF"/><stop offset="1" stop-color="${SKY}"/>
  </linearGradient>
  <rect x="18" y="18" width="72" height="72" fill="url(#ground)"/>`;

const picture = (pixels, viewBox, background = '') =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg"
        width="${pixels}" height="${pixels}" viewBox="${viewBox}"
        fill="none" stroke-linecap="round" stroke-linejoin="round">
      ${background}
      ${eachStroke(
        ([path, colour, width]) =>
          `<path d="${path}" stroke="${colour}" stroke-width="${width}"/>`,
      )}
    </svg>`),
  );

const drawables = join(__dirname, '../android/app/src/main/res/drawable');
const catalogue = join(__dirname, '../ios/VillageWalk/Images.xcassets');

writeFile(join(drawables, 'mark.xml'), vectorDrawable);
picture(720, '0 0 108 108').toFile(join(catalogue, 'Mark.imageset/mark.png'));
// The App Store refuses an icon with an alpha channel.
picture(1024, '18 18 72 72', GROUND)
  .removeAlpha()
  .toFile(join(catalogue, 'AppIcon.appiconset/icon.png'));
