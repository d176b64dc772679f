import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useLatest } from '#components/useLatest.js';
import { onBackKey, onShortcut } from '#services/keyboard';

/** The keys that need no card. */
export function useScreenKeys({ isOn, searchBox, selection, openDialog, clearSearch }) {
  const store = useStore();

  const onKey = useLatest((name, { isTyping, isRepeat }) => {
    const commands = isTyping
      ? { Escape: clearSearch }
      : {
          '/': () => searchBox.current?.focus(),
          '?': () => openDialog({ kind: 'keys' }),
          f: () => openDialog({ kind: 'filters' }),
          n: () => store.getState().toast?.offers[0]?.onPress(),
          ...(selection.selected && { Escape: selection.clear }),
        };
    if (!isRepeat) commands[name]?.();
    return name in commands;
  });
  useEffect(() => (isOn ? onShortcut(onKey) : undefined), [isOn, onKey]);

  const endsSelection = isOn && Boolean(selection.selected);
  const clear = useLatest(selection.clear);
  useEffect(() => (endsSelection ? onBackKey(clear) : undefined), [clear, endsSelection]);
}
