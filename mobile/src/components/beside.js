// On a laptop a record opens beside the screen that it was opened from, which stays in use.
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';

export const BesideContext = createContext(null);

/** The route that is open beside this screen, or null. Opening another record from here takes its place. */
export const useRouteBeside = () => useContext(BesideContext);

/** Whether this screen can be seen and used: it is on top, or has a record open beside it. */
export function useIsInView() {
  const [isFocused, beside] = [useIsFocused(), useRouteBeside()];
  return isFocused || Boolean(beside);
}
