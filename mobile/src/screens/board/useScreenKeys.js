import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRouteBeside } from '#components/beside.js';
import { useLatest } from '#components/useLatest.js';
import { onBackKey, onShortcut } from '#services/keyboard';

/** The keys that need no card. A screen with a search box passes `search`, as `{ box, query, clear }`. */
export function useScreenKeys({ takesKeys: isOn, selection, actions }, search) {
  const [navigation, route, beside] = [useNavigation(), useRoute(), useRouteBeside()];

  const onKey = useLatest((name, { isTyping, isSearching, isRepeat }) => {
    const end =
      (search?.query && search.clear) ||
      (selection.selected && selection.clear) ||
      (beside && (() => navigation.popTo(route.name)));
    const commands = isTyping
      ? { Escape: isSearching && search?.clear }
      : {
          Escape: end,
          '?': () => actions.open({ kind: 'keys' }),
          ...(search && { '/': () => search.box.current?.focus(), f: () => actions.open({ kind: 'filters' }) }),
        };
    if (commands[name] && !isRepeat) commands[name]();
    return Boolean(commands[name]);
  });
  useEffect(() => (isOn ? onShortcut(onKey) : undefined), [isOn, onKey]);

  const endsSelection = isOn && Boolean(selection.selected);
  const clear = useLatest(selection.clear);
  useEffect(() => (endsSelection ? onBackKey(clear) : undefined), [clear, endsSelection]);
}
