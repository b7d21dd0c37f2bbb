import Timegrapher from '../../screens/Timegrapher';
import Coach from '../../screens/Coach';
import type { Screens } from '../routes';

export type TimegrapherRoutes = {
  Timegrapher: { watchId: string } | undefined;
  Coach: { watchId: string };
};

export const timegrapherScreens: Screens<keyof TimegrapherRoutes> = {
  Timegrapher,
  Coach,
};
