// The measures of lists that have room to be tables.

export const table = {
  /** From this width a list is a table. */
  from: 700,
  /** From these widths, columns of second and third rank join it. */
  roomy: 860,
  wide: 1150,
  // A little under a touch target, so that a laptop shows 15 rows.
  row: 44,
  head: 32,
  search: 340,
  narrowColumn: 84,
  column: 120,
};
