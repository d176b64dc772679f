// A module loader hook that breaks one rule as its file is loaded. The file itself is never changed.
let mutant;

export const initialize = (data) => void (mutant = data);

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  return url.endsWith(mutant.file) ? { ...loaded, source: String(loaded.source).replace(mutant.from, mutant.to) } : loaded;
}
