import { keeping } from '#common/review/deletes.js';
import { Button } from '#components/Button.js';
import { DeleteRecord } from '#components/form/DeleteRecord.js';
import { describeRecord } from '#words/describe.js';
import { ReviewCard } from './ReviewCard.js';
import { nounOf, ofWhen } from './reviewWords.js';

/** A record that is back because it was edited after its delete: keep it, or delete it again. */
export function OverruledDelete({ version, standing, records, onSettle }) {
  const { entity } = version;
  const { title } = describeRecord(entity, standing, records);
  const noun = nounOf(entity);
  return (
    <ReviewCard
      title={title}
      story={`A delete${ofWhen(version)} gave way to a later edit of this ${noun} on another device.`}
      actions={
        <>
          <DeleteRecord entity={entity} record={standing} label="Delete again" onDelete={onSettle} />
          <Button label={`Keep ${noun}`} onPress={() => onSettle(keeping(version), `Kept ${title}`)} />
        </>
      }
    />
  );
}
