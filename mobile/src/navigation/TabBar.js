import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '#components/Icon.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { TABS } from './routes.js';

const LARGEST_BADGE = 99;
const LARGEST_LABEL_SCALE = 1.3;

const useStyles = makeStyles(({ colors, column, radius, size, space }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: size.line, borderTopColor: colors.border },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, minHeight: size.tabBar, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  icon: { paddingHorizontal: space.lg, paddingVertical: space.xxs, borderRadius: radius.pill },
  activeIcon: { backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: space.xxs,
    left: '50%',
    marginLeft: space.xs,
    paddingHorizontal: space.xs,
    minWidth: size.smallIcon,
    borderRadius: radius.pill,
    backgroundColor: colors.tones.error.text,
  },
  badgeText: { color: colors.tones.error.fill, textAlign: 'center' },
}));

function Tab({ tab, isActive, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const count = useSelector((state) => tab.selectBadge?.(state) ?? 0);
  const shown = count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : count;
  const color = isActive ? colors.primary : colors.subtleText;
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={count ? `${tab.title}, ${shown} ${tab.badgeNoun}` : tab.title}
      style={styles.tab}
      onPress={onPress}
    >
      <View style={[styles.icon, isActive && styles.activeIcon]}>
        <Icon name={tab.icon} color={color} />
      </View>
      <Text variant="tab" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={LARGEST_LABEL_SCALE} style={{ color }}>
        {tab.title}
      </Text>
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="tab" allowFontScaling={false} style={styles.badgeText}>
            {shown}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function open(route) {
    // A stack listens for this, and returns to its first screen when its own tab is pressed again.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== state.routes[state.index] && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab key={route.key} tab={TABS[index]} isActive={index === state.index} onPress={() => open(route)} />
        ))}
      </View>
    </View>
  );
}
