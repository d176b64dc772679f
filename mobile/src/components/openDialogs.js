// The dialogs that are mounted. The first owns the one Modal, and draws the others in it: iOS freezes on two at once.
import { useSyncExternalStore } from 'react';

const listeners = new Set();
let state = { ownerId: null, above: [], closedAt: 0 };

function change(changes) {
  state = { ...state, ...changes };
  for (const listener of listeners) listener();
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Adds a dialog, or notes its latest props. */
export function showDialog(id, props) {
  const { ownerId, above } = state;
  if (!ownerId) return change({ ownerId: id });
  if (id === ownerId) return;
  const isKnown = above.some((layer) => layer.id === id);
  change({ above: isKnown ? above.map((layer) => (layer.id === id ? { id, props } : layer)) : [...above, { id, props }] });
}

export function hideDialog(id) {
  const { ownerId, above } = state;
  if (id !== ownerId) return change({ above: above.filter((layer) => layer.id !== id) });
  change({ ownerId: above[0]?.id ?? null, above: above.slice(1), closedAt: Date.now() });
}

export const openDialogs = () => state;
export const useOpenDialogs = (select) => useSyncExternalStore(subscribe, () => select(state));
