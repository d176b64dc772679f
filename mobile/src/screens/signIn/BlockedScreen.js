import { reloadAppAsync } from 'expo';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { EmptyState } from '#components/EmptyState.js';
import { Page } from '#components/Page.js';
import { explainStorageFault } from './storageFaults.js';

const styles = StyleSheet.create({ screen: { flex: 1 }, page: { flexGrow: 1, justifyContent: 'center' } });

/** Shown in place of the app when its database cannot be opened. */
export function BlockedScreen() {
  const { phase, fault } = useSelector((state) => state.session);
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <Page contentStyle={styles.page}>
        {phase === 'otherTab' ? (
          <EmptyState
            icon="tab"
            title="The app is open in another tab"
            hint="Carry on there, or close that tab and this one takes over. Nothing is lost."
          />
        ) : (
          <EmptyState icon="database-alert-outline" title="The app cannot open" hint={explainStorageFault(fault)}>
            <Button label="Try again" onPress={() => reloadAppAsync()} />
          </EmptyState>
        )}
      </Page>
    </SafeAreaView>
  );
}
