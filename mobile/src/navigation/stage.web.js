// Draws a stack in a browser. The screens beneath stay laid out, and are only hidden: with `display: none` a list would
// lose its place, measure its rows as empty and draw thousands of them.
import { HeaderHeightContext } from '@react-navigation/elements';
import { NavigationProvider, useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { Dimensions, StyleSheet, useWindowDimensions } from 'react-native';
import { BesideContext } from '#components/beside.js';
import { Box } from '#components/primitives/elements';
import { makeStyles } from '#theme/index.js';
import { size } from '#theme/measures.js';
import { Header } from './Header.js';
import { opensBeside, sharesItsRoom } from './routes.js';

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1 },
  scene: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', backgroundColor: colors.background },
  hidden: { visibility: 'hidden' },
  main: { right: size.pane },
  pane: { left: 'auto', width: size.pane, borderLeftWidth: size.line, borderLeftColor: colors.border },
}));

/** The screen that has the room. Those above it are records, of which the top one stands beside it. */
function mainIndexOf(routes, width) {
  const main = routes.findLastIndex((route) => !opensBeside(route));
  return width >= size.laptop && sharesItsRoom(routes[main]) ? main : routes.length - 1;
}

const Scene = memo(function Scene({ descriptor: { route, navigation, options, render }, place, isHidden, canGoBack, beside }) {
  const styles = useStyles();
  return (
    <Box aria-hidden={isHidden} style={[styles.scene, styles[place], isHidden && styles.hidden]}>
      <BesideContext value={beside}>
        <NavigationProvider route={route} navigation={navigation}>
          <Header navigation={navigation} options={options} back={canGoBack} />
        </NavigationProvider>
        <HeaderHeightContext value={size.header}>{render()}</HeaderHeightContext>
      </BesideContext>
    </Box>
  );
});

function Stage({ state: { routes, index }, descriptors }) {
  const main = mainIndexOf(routes, useWindowDimensions().width);
  const isTabShown = useIsFocused();
  const beside = main < index ? routes[index] : null;
  return (
    <Box style={useStyles().stage}>
      {routes.map(({ key }, at) => (
        <Scene
          key={key}
          descriptor={descriptors[key]}
          place={at > main ? 'pane' : at === main && beside && 'main'}
          isHidden={!isTabShown || (at !== main && at !== index)}
          canGoBack={at > 0}
          beside={at === main && isTabShown ? beside : null}
        />
      ))}
    </Box>
  );
}

const leavesThePane = ({ type, payload }) =>
  type === 'GO_BACK' || (['PUSH', 'NAVIGATE'].includes(type) && (opensBeside(payload) || payload.pop));

/** A record that the main screen opens takes the place of those beside it. */
const closingThePane = (router) => ({
  getStateForAction(state, action, options) {
    const main = mainIndexOf(state.routes, Dimensions.get('window').width);
    const isFromMain = leavesThePane(action) && action.source === state.routes[main].key;
    const start = isFromMain ? { ...state, index: main, routes: state.routes.slice(0, main + 1) } : state;
    return router.getStateForAction(start, action, options);
  },
});

export const STAGE = { layout: (props) => <Stage {...props} />, UNSTABLE_router: closingThePane };
