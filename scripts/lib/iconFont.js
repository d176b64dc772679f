// Cuts the icon font and its table of names down to the icons that the code names.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { filesAt, readJson, ROOT } from './tools.js';

const ICON_SET = join(ROOT, 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');
// Paper's own parts name icons too.
const CODE = ['mobile/src', 'common', 'node_modules/react-native-paper/src/components'];

/** Any quoted text counts as a name, and a template such as `chevron-${side}` as every name that starts so. */
function namedIn(code) {
  const quoted = new Set(code.match(/(?<=['"`])[a-z\d-]+(?=['"`])/g));
  const starts = code.match(/(?<=`)[a-z\d-]+-(?=\$\{)/g) ?? [];
  return (name) => quoted.has(name.replace(/-outline$/, '')) || quoted.has(name) || starts.some((one) => name.startsWith(one));
}

/** Writes both into `folder` under their own names, where metro.config.cjs picks them up. */
export async function cutIconFont(folder) {
  const code = CODE.flatMap(filesAt).map((file) => readFileSync(file, 'utf8'));
  const isNamed = namedIn(code.join('\n'));
  const glyphs = Object.entries(readJson(join(ICON_SET, 'glyphmaps/MaterialCommunityIcons.json'))).filter(([name]) =>
    isNamed(name),
  );
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  const font = await subsetFont(readFileSync(join(ICON_SET, 'Fonts/MaterialCommunityIcons.ttf')), characters);
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'MaterialCommunityIcons.ttf'), font);
  writeFileSync(join(folder, 'MaterialCommunityIcons.json'), JSON.stringify(Object.fromEntries(glyphs)));
}
