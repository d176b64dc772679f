import { useEffect, useState } from 'react';
import { onErasureRisk } from '#services/erasureRisk';
import { Notice } from '../Notice.js';

const RISKS = {
  safariTab: {
    tone: 'warning',
    message:
      'Safari erases unsent work after a week without a visit. Before you capture anything, choose Share, then Add to Home Screen (on a Mac, Add to Dock), and sign in there.',
  },
  shortOfSpace: {
    message:
      'This browser may erase unsent work when space runs short, or when a private window closes. Before working offline, install the app or add it to the Home Screen from the browser’s menu.',
  },
};

/** Says when the browser may erase what has not been sent. With `only`, it speaks of that one risk alone. */
export function ErasureNotice({ only }) {
  const [risk, setRisk] = useState(null);
  useEffect(() => onErasureRisk(setRisk), []);
  return risk && (!only || only === risk) ? <Notice {...RISKS[risk]} /> : null;
}
