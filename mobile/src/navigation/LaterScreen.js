import { createContext, useContext, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Skeleton } from '#components/Skeleton.js';
import { selectIsLoaded } from '#store/records/selectors.js';

// Only a browser that lost its connection during its very first visit has to wait.
const RETRY_MS = 2000;

const Screens = createContext(null);

/** Loads the other screens while the records are being read, so that the first list waits for neither. */
export function LaterScreensProvider({ children }) {
  const isListShown = useSelector((state) => state.loaded !== 'none');
  const [screens, setScreens] = useState(null);
  const [failures, setFailures] = useState(0);
  useEffect(() => {
    if (isListShown) import('./otherScreens.js').then(setScreens, () => setTimeout(setFailures, RETRY_MS, failures + 1));
  }, [failures, isListShown]);
  return <Screens value={screens}>{children}</Screens>;
}

export function LaterScreen(props) {
  const Screen = useContext(Screens)?.[props.route.name];
  return useSelector(selectIsLoaded) && Screen ? <Screen {...props} /> : <Skeleton />;
}
