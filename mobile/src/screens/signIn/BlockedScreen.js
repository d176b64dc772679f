import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { EmptyState } from '#components/EmptyState.js';

/** Shown in place of the app when its database cannot be opened. */
export function BlockedScreen() {
  const { phase, notice } = useSelector((state) => state.session);
  return (
    <SafeAreaView role="main">
      {phase === 'otherTab' ? (
        <EmptyState
          icon="tab"
          title="The app is open in another tab"
          hint="Carry on there, or close that tab and this one takes over. Nothing is lost."
        />
      ) : (
        <EmptyState icon="database-alert-outline" title="The app cannot open" hint={notice} />
      )}
    </SafeAreaView>
  );
}
