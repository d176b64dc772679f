import { makeStyles } from '#theme/index.js';
import { Words } from './primitives/elements';

// From style sheets, since a browser works out an inline style again at every draw.
const useVariants = makeStyles(({ type }) => ({ ...type }));
const useTones = makeStyles(({ colors }) => ({
  plain: { color: colors.text },
  subtle: { color: colors.subtleText },
  ...Object.fromEntries(Object.entries(colors.tones).map(([name, { text }]) => [name, { color: text }])),
}));

/** `variant` names a type style in the theme. `tone` is `subtle`, or one of the theme's tones. */
export function Text({ variant = 'body', tone, style, ...rest }) {
  const tones = useTones();
  return <Words style={[useVariants()[variant], tones[tone] ?? tones.plain, style]} {...rest} />;
}
