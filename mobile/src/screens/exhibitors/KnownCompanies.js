// Recognising an exhibitor from another show.
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { companyKey } from '#common/search/duplicates.js';
import { compareText } from '#common/text.js';
import { Chip, ChipStrip } from '#components/Chip.js';
import { LastTimeAtBooth } from '#components/records/LastTime.js';
import { useKnown } from '#store/indexes/known.js';
import { selectAll } from '#store/records/selectors.js';

const MOST_SUGGESTED = 5;

const latestShowFirst = (exhibitors, shows) => {
  const startOf = ({ exhibitionId }) => shows.get(exhibitionId)?.startDate ?? '';
  return exhibitors.sort((a, b) => compareText(startOf(b), startOf(a)));
};

/**
 * The known companies that the name typed so far may mean, each once: as an exhibitor of this show, else of the latest, else as
 * a contact's company. `onTake` gets `{ company }`, or the whole exhibitor.
 */
export function CompanySuggestions({ onTake }) {
  const [typed, exhibitionId] = useWatch({ name: ['exhibitor.company', 'exhibitor.exhibitionId'] });
  const [exhibitors, contacts] = [useKnown('exhibitor'), useKnown('contact')];
  const shows = useSelector(selectAll('exhibition'));

  const suggested = useMemo(() => {
    const booths = latestShowFirst(exhibitors.startingWith('company', typed), shows);
    const employers = contacts.startingWith('company', typed).filter(({ exhibitorId }) => !exhibitors.records.has(exhibitorId));
    const byCompany = new Map();
    const candidates = [
      ...booths.filter((booth) => booth.exhibitionId === exhibitionId),
      ...booths,
      ...employers.map(({ company }) => ({ company })),
    ];
    for (const known of candidates) {
      const key = companyKey(known.company);
      if (!byCompany.has(key) && byCompany.size < MOST_SUGGESTED) byCompany.set(key, known);
    }
    return [...byCompany.values()];
  }, [contacts, exhibitionId, exhibitors, shows, typed]);

  if (!suggested.length) return null;
  return (
    <ChipStrip>
      {suggested.map((known) => {
        const isHere = known.exhibitionId === exhibitionId;
        const isTaken = !isHere && known.company === typed;
        const label = isHere ? `At this show: ${known.company}` : known.company;
        const icon = isTaken ? 'check' : 'history';
        return <Chip key={known.company} label={label} icon={icon} selected={isTaken} onPress={() => onTake(known)} />;
      })}
    </ChipStrip>
  );
}

/** What was noted of this company at the last show before this one, if anything. */
export function EarlierBooth({ company, exhibitionId }) {
  const exhibitors = useKnown('exhibitor');
  const shows = useSelector(selectAll('exhibition'));
  const startOf = (id) => shows.get(id)?.startDate;
  const earlier = exhibitors.atCompany(company).filter((booth) => startOf(booth.exhibitionId) < startOf(exhibitionId));
  const [last] = latestShowFirst(earlier, shows);
  return last ? <LastTimeAtBooth exhibitor={last} /> : null;
}

export function TypedEarlierBooth() {
  const [company, exhibitionId] = useWatch({ name: ['exhibitor.company', 'exhibitor.exhibitionId'] });
  return <EarlierBooth company={company} exhibitionId={exhibitionId} />;
}
