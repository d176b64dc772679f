import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRouteBeside } from '#components/beside.js';
import { IconButton } from '#components/Button.js';
import { SyncBadge } from '#components/sync/SyncBadge.js';
import { Text } from '#components/Text.js';
import { makeStyles, useTheme } from '#theme/index.js';

// Longer ones are set smaller, on two lines.
const LONG_TITLE = 16;

const useStyles = makeStyles(({ colors, size, space }) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: size.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1, color: colors.onHeader, paddingHorizontal: space.xs },
  firstTitle: { paddingLeft: space.md },
}));

/** A screen may set `title`, and `action`: the props of an `IconButton`. */
export function Header({ navigation, options, back }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const beside = useRouteBeside();
  const isLong = options.title.length > LONG_TITLE;
  return (
    <View role="banner" style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.bar}>
        {back && <IconButton icon="arrow-left" label="Back" color={colors.onHeader} onPress={() => navigation.goBack()} />}
        <Text
          variant={isLong ? 'title' : 'heading'}
          role="heading"
          aria-level={1}
          numberOfLines={isLong ? 2 : 1}
          style={[styles.title, !back && styles.firstTitle]}
        >
          {options.title}
        </Text>
        {options.action && <IconButton color={colors.onHeader} {...options.action} />}
        {!beside && <SyncBadge />}
      </View>
    </View>
  );
}
