import { useSelector } from 'react-redux';
import { ENTITIES } from '#common/records/entities.js';
import { choicesOf } from '#common/records/reading.js';
import { Chip } from '#components/Chip.js';
import { SelectField } from '#components/fields/SelectField';
import { Section } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { selectExhibitionList } from '#store/records/selectors.js';

const STATE_OPTIONS = choicesOf(ENTITIES.contact.fields.followUpState);

/** What the rows become, at which show, and in which state. */
export function TargetSection({ preview: { choices, areCards }, chosen, choose }) {
  const shows = useSelector(selectExhibitionList);
  const { entity, meanings } = choices;
  const isNamedInFile = meanings.includes('exhibition');
  const isShowMissing = entity === 'exhibitor' && !isNamedInFile && !choices.exhibitionId;
  const noShow = isNamedInFile ? 'As the file says' : entity === 'contact' ? 'None' : 'Choose one';
  return (
    <Section title={areCards ? 'Import as contacts' : 'Import as'}>
      {!areCards && (
        <Row wraps>
          {['exhibitor', 'contact'].map((one) => (
            <Chip
              key={one}
              label={`${ENTITIES[one].label}s`}
              selected={one === entity}
              onPress={() => choose({ entity: one, meanings: {} })}
            />
          ))}
        </Row>
      )}
      <SelectField
        label="Exhibition"
        value={choices.exhibitionId ?? ''}
        options={[{ value: '', label: noShow }, ...shows.map(({ id, name }) => ({ value: id, label: name }))]}
        error={
          isShowMissing && (shows.length ? 'Choose the show of these exhibitors.' : 'Add the show first, under Exhibitions.')
        }
        onChange={(exhibitionId) => choose({ exhibitionId })}
      />
      {entity === 'contact' && !meanings.includes('followUpState') && (
        <SelectField
          label="Follow-up state"
          value={chosen.followUpState ?? choices.followUpState}
          options={STATE_OPTIONS}
          hint="For new contacts. Choose Dormant for old suppliers, so that they do not bury this show’s leads."
          onChange={(followUpState) => choose({ followUpState })}
        />
      )}
    </Section>
  );
}
