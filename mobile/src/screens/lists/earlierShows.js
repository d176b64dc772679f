import { selectExhibitionList, selectExhibitorsByExhibition } from '#store/records/selectors.js';

/** The other shows that began no later than this one and have exhibitors, the latest first. */
export function selectEarlierShows(state, id) {
  const startDate = state.records.exhibition.get(id)?.startDate;
  const withExhibitors = selectExhibitorsByExhibition(state);
  return selectExhibitionList(state).filter(
    (show) => show.id !== id && show.startDate <= startDate && withExhibitors.has(show.id),
  );
}
