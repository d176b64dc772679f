// The follow-up board's measures. Every card is as tall as every other, so where one stands is arithmetic.
import { size, space, type } from './measures.js';

export const board = {
  gap: space.sm,
  narrowestColumn: 232,
  narrowestPage: 280,
  /** A narrower card shortens "Log contact", to leave room for its due date. */
  tightCard: 290,
  peek: 32,
  /** How near the side a dragged card turns the page. */
  edge: 36,
  /** A press that strays no further than this has not moved. */
  slop: 10,
  holdMs: 300,
  dot: 10,
  cardIcon: 20,
  searchWidth: 300,
  wideToolbar: 1200,
  /** Labels that share a fixed row grow no further than this with the system's text size. */
  tightTextScale: 1.3,
  tilt: '2deg',
  slideMs: 180,
  liftedOpacity: 0.3,
};

/** The heights of a card's parts at the system's text size. */
export function cardHeights(fontScale) {
  const lines = (...styles) => Math.ceil(styles.reduce((sum, { lineHeight }) => sum + lineHeight, 0) * Math.max(1, fontScale));
  const facts = lines(type.body, type.body, type.body);
  const body = space.md + lines(type.title, type.caption) + facts + 2 * space.xs + space.xxs;
  const foot = Math.max(size.touch + size.line, lines(type.badge, type.body) + space.sm);
  return { facts, body, foot, whole: body + foot + 2 * size.line };
}
