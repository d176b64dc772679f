import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { Chip } from '#components/Chip.js';
import { Page, Section } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { ErasureNotice } from '#components/session/ErasureNotice.js';
import { UnfinishedSignOut } from '#components/session/UnfinishedSignOut.js';
import { Text } from '#components/Text.js';
import { setDevicePreferences } from '#store/session/preferences.js';
import { makeStyles } from '#theme/index.js';
import { DuplicatesSection } from '../duplicates/DuplicatesSection.js';
import { SyncStatus } from '../sync/SyncStatus.js';
import { AccountSection } from './AccountSection.js';
import { DeleteAccount, UnconfirmedDeletion } from './DeleteAccount.js';
import { ExportSection } from './ExportSection.js';
import { ImportSection } from './ImportSection.js';
import { PlanSection } from './PlanSection.js';

const THEME_CHOICES = { system: 'System', light: 'Light', dark: 'Dark' };

// Two columns where they fit, and else one beneath the other.
const useStyles = makeStyles(({ size, space }) => ({
  page: { maxWidth: size.content + size.dialog },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: size.dialog, gap: space.md },
}));

function ThemeChoice() {
  const dispatch = useDispatch();
  const chosen = useSelector((state) => state.preferences.device.theme);
  return (
    <Row wraps>
      {Object.entries(THEME_CHOICES).map(([theme, label]) => (
        <Chip key={theme} label={label} selected={theme === chosen} onPress={() => dispatch(setDevicePreferences({ theme }))} />
      ))}
    </Row>
  );
}

export function SettingsScreen({ navigation }) {
  const styles = useStyles();
  return (
    <Page contentStyle={styles.page}>
      <UnconfirmedDeletion />
      <UnfinishedSignOut />
      <View style={styles.columns}>
        <View style={styles.column}>
          <AccountSection />
          <PlanSection />
          <DuplicatesSection />
          <ImportSection />
          <ExportSection />
        </View>
        <View style={styles.column}>
          <Section title="Sync status">
            <SyncStatus>
              <Button mode="text" label="Sync details" onPress={() => navigation.navigate('Sync')} />
            </SyncStatus>
            <ErasureNotice />
          </Section>
          <Section title="Theme">
            <ThemeChoice />
          </Section>
          <Section title="Privacy">
            <Text>Your data is not sold or used for advertising. The app sends it only to your server.</Text>
            <DeleteAccount />
          </Section>
        </View>
      </View>
    </Page>
  );
}
