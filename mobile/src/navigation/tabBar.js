// The options of bottom-tabs' own bar, which stands at the side on a laptop.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual, useSelector } from 'react-redux';
import { Icon } from '#components/Icon.js';
import { Text } from '#components/Text.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { tabName } from './linking.js';
import { TABS } from './routes.js';

const LARGEST_BADGE = 99;
const LARGEST_LABEL_SCALE = 1.3;

const selectCounts = (state) => Object.fromEntries(TABS.map((tab) => [tabName(tab), tab.selectBadge?.(state) ?? 0]));

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  badge: {
    position: 'absolute',
    top: space.xxs,
    left: '50%',
    marginLeft: space.md,
    paddingHorizontal: space.xs,
    minWidth: size.smallIcon,
    borderRadius: radius.pill,
    overflow: 'hidden',
    textAlign: 'center',
    color: colors.tones.error.fill,
    backgroundColor: colors.tones.error.text,
  },
}));

/** The count comes after the name, as it is spoken, which voice control needs and the bar's own badge does not give. */
function Label({ color, badge, children }) {
  const styles = useStyles();
  return (
    <>
      <Text variant="tab" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={LARGEST_LABEL_SCALE} style={{ color }}>
        {children}
      </Text>
      {badge && (
        <Text variant="tab" allowFontScaling={false} style={styles.badge}>
          {badge}
        </Text>
      )}
    </>
  );
}

/** Gives the navigator's `screenOptions`. */
export function useTabOptions() {
  const { colors, size, space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isAtSide = useWindowDimensions().width >= size.laptop;
  const counts = useSelector(selectCounts, shallowEqual);
  const placement = isAtSide
    ? { tabBarPosition: 'left', tabBarVariant: 'material', tabBarActiveBackgroundColor: colors.primaryContainer }
    : { tabBarStyle: { height: size.tabBar + bottom, paddingTop: space.xxs } };

  return ({ route }) => {
    const { title, icon, badgeNoun } = TABS.find((tab) => tabName(tab) === route.name);
    const count = counts[route.name];
    const badge = count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : count || undefined;
    return {
      ...placement,
      title,
      headerShown: false,
      tabBarLabel: (props) => <Label {...props} badge={badge} />,
      tabBarLabelPosition: 'below-icon',
      tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
      tabBarAccessibilityLabel: badge ? `${title}, ${badge} ${badgeNoun}` : title,
      tabBarActiveTintColor: colors.primary,
      tabBarInactiveTintColor: colors.subtleText,
    };
  };
}
