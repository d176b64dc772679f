import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { Page } from '#components/Page.js';
import { Progress } from '#components/Progress.js';
import { Row } from '#components/Row.js';
import { DownloadNotice } from '#components/sync/DownloadNotice.js';
import { Text } from '#components/Text.js';
import { save } from '#store/commands/save.js';
import { selectIsDownloaded } from '#store/session/sync.js';
import { makeStyles } from '#theme/index.js';
import { countOf } from '#words/format.js';
import { ColumnsSection } from './ColumnsSection.js';
import { InputSection } from './InputSection.js';
import { OutcomeSection } from './OutcomeSection.js';
import { TargetSection } from './TargetSection.js';
import { usePreview } from './usePreview.js';

const useStyles = makeStyles(({ colors, column, size, space }) => ({
  bar: { borderTopWidth: size.line, borderTopColor: colors.border, backgroundColor: colors.background },
  barContent: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  button: { flexGrow: 1 },
}));

/** "60 exhibitors", or null if nothing would change. Rows of known people may bring only their booths or meetings. */
function whatItSaves({ choices, edits }) {
  if (!edits.length) return null;
  if (!choices) return countOf(edits.length, 'record');
  const main = edits.some(({ entity }) => entity === choices.entity) ? choices.entity : edits[0].entity;
  return countOf(edits.filter(({ entity }) => entity === main).length, main);
}

/** Shows what `input` would save, and saves it. `start` holds the `entity` and `exhibitionId` of the tab that asked. */
export function ImportPreview({ input, start, onChangeInput, onImported }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [chosenEncoding, setEncoding] = useState(null);
  const [chosen, setChosen] = useState({
    exhibitionId: start.exhibitionId,
    entity: ['contact', 'exhibitor'].find((one) => one === start.entity),
  });
  const [share, setShare] = useState(null);
  const running = useRef(null);
  const isSaving = share !== null;
  const isDownloaded = useSelector(selectIsDownloaded);
  const { formats, encoding, preview, error, isBusy } = usePreview(input, chosenEncoding, chosen, isSaving);
  const choose = (changes) => isSaving || setChosen({ ...chosen, ...changes });
  const saved = useMemo(() => preview && whatItSaves(preview), [preview]);

  async function importAll() {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setShare(0);
    const options = { message: `Imported ${saved}`, undoable: true, signal, onProgress: setShare };
    if (await dispatch(save(preview.edits, options))) return onImported();
    running.current = null;
    setShare(null);
  }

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
        {preview && <OutcomeSection preview={preview} />}
        {preview?.isHeaderKnown && columns}
      </Page>
      {!error && (
        <View style={styles.bar}>
          <View style={styles.barContent}>
            {isSaving && <Progress label="Import progress" doing={`Importing ${saved}`} share={share} />}
            {!preview && <Progress label="Reading progress" doing="Reading" />}
            {!isDownloaded && <Text tone="subtle">Import waits for the download, so that nothing is doubled.</Text>}
            <Row>
              {isSaving || !preview ? (
                <Button mode="text" label="Cancel" onPress={isSaving ? () => running.current?.abort() : onChangeInput} />
              ) : (
                <Button
                  label={saved ? `Import ${saved}` : 'Nothing to import'}
                  loading={isBusy}
                  disabled={isBusy || !saved || !isDownloaded || Boolean(preview.exceeds)}
                  style={styles.button}
                  onPress={importAll}
                />
              )}
            </Row>
          </View>
        </View>
      )}
    </>
  );
}
