import ReferenceClock from '../../screens/ReferenceClock';
import WearAndService from '../../screens/WearAndService';
import PositionRates from '../../screens/PositionRates';
import type { Screens } from '../routes';

export type PlainRoutes = {
  ReferenceClock: undefined;
  WearAndService: { watchId: string };
  PositionRates: { watchId: string };
};

export const plainScreens: Screens<keyof PlainRoutes> = {
  ReferenceClock,
  WearAndService,
  PositionRates,
};
