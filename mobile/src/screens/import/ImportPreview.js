import { useState } from 'react';
import { Page } from '#components/Page.js';
import { DownloadNotice } from '#components/sync/DownloadNotice.js';
import { ColumnsSection } from './ColumnsSection.js';
import { ImportBar } from './ImportBar.js';
import { InputSection } from './InputSection.js';
import { OutcomeSection } from './OutcomeSection.js';
import { TargetSection } from './TargetSection.js';
import { usePreview } from './usePreview.js';

/** Shows what `input` would save, and saves it. `start` holds the `entity` and `exhibitionId` of the tab that asked. */
export function ImportPreview({ input, start, onChangeInput, onImported }) {
  const [chosenEncoding, setEncoding] = useState(null);
  const [chosen, setChosen] = useState({
    exhibitionId: start.exhibitionId,
    entity: ['contact', 'exhibitor'].find((one) => one === start.entity),
  });
  const [isSaving, setSaving] = useState(false);
  const { formats, encoding, preview, error, isBusy } = usePreview(input, chosenEncoding, chosen, isSaving);
  const choose = (changes) => isSaving || setChosen({ ...chosen, ...changes });

  const columns = preview?.choices && !preview.areCards && <ColumnsSection {...{ formats, preview, chosen, choose }} />;
  return (
    <>
      <Page>
        <DownloadNotice />
        <InputSection
          {...{ input, formats, encoding, preview, error, choose }}
          onChangeEncoding={(next) => isSaving || setEncoding(next)}
          onChangeInput={isSaving ? undefined : onChangeInput}
        />
        {preview?.choices && <TargetSection preview={preview} chosen={chosen} choose={choose} />}
        {!preview?.isHeaderKnown && columns}
        {preview && !preview.needsShow && <OutcomeSection preview={preview} />}
        {preview?.isHeaderKnown && columns}
      </Page>
      {!error && <ImportBar {...{ preview, isBusy, isSaving, setSaving, onImported }} onCancelReading={onChangeInput} />}
    </>
  );
}
