import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { Progress } from '#components/Progress.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { save } from '#store/commands/save.js';
import { selectIsDownloaded } from '#store/session/sync.js';
import { makeStyles } from '#theme/index.js';
import { countOf } from '#words/format.js';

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

/** Saves the preview, with progress and Cancel. Without a preview, it shows that one is being made. */
export function ImportBar({ preview, isBusy, isSaving, setSaving, onCancelReading, onImported }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [share, setShare] = useState(0);
  const running = useRef(null);
  const isDownloaded = useSelector(selectIsDownloaded);
  const saved = useMemo(() => preview && whatItSaves(preview), [preview]);

  async function importAll() {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setShare(0);
    setSaving(true);
    const options = { message: `Imported ${saved}`, undoable: true, signal, onProgress: setShare };
    if (await dispatch(save(preview.edits, options))) return onImported();
    running.current = null;
    setSaving(false);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.barContent}>
        {isSaving && <Progress label="Import progress" doing={`Importing ${saved}`} share={share} />}
        {!preview && <Progress label="Reading progress" doing="Reading" />}
        {!isDownloaded && <Text tone="subtle">Import waits for the download, so that nothing is doubled.</Text>}
        <Row>
          {isSaving && <Button mode="text" label="Cancel" disabled={share === 1} onPress={() => running.current?.abort()} />}
          {!preview && <Button mode="text" label="Cancel" onPress={onCancelReading} />}
          {preview && !isSaving && (
            <Button
              label={saved ? `Import ${saved}` : preview.needsShow ? 'Choose an exhibition' : 'Nothing to import'}
              loading={isBusy}
              disabled={isBusy || !saved || !isDownloaded || Boolean(preview.exceeds)}
              style={styles.button}
              onPress={importAll}
            />
          )}
        </Row>
      </View>
    </View>
  );
}
