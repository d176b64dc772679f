import { View } from 'react-native';
import { AboveKeyboard } from '#components/AboveKeyboard.js';
import { Button } from '#components/Button.js';
import { Page } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { TapShield } from '#components/TapShield.js';
import { makeStyles } from '#theme/index.js';

const useStyles = makeStyles(({ colors, column, size, space }) => ({
  bar: { borderTopWidth: size.line, borderTopColor: colors.border, backgroundColor: colors.background },
  buttons: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  main: { flexGrow: 1 },
}));

/** A step of writing. Each has its `main` button in the same place, so a double tap must not take two of them. */
export function StepPage({ main, other, children }) {
  const styles = useStyles();
  return (
    <AboveKeyboard>
      <Page>{children}</Page>
      <View style={styles.bar}>
        <Row wraps style={styles.buttons}>
          {other && <Button mode="outlined" {...other} />}
          <Button style={styles.main} {...main} />
        </Row>
        <TapShield />
      </View>
    </AboveKeyboard>
  );
}
