import Language from '../../screens/Language';
import Reminders from '../../screens/Reminders';
import ReferenceClock from '../../screens/ReferenceClock';
import WearAndService from '../../screens/WearAndService';
import PositionRates from '../../screens/PositionRates';
import type { Screens } from '../routes';

export type PlainRoutes = {
  Language: undefined;
  Reminders: undefined;
  ReferenceClock: undefined;
  WearAndService: { watchId: string };
  PositionRates: { watchId: string };
};

export const plainScreens: Screens<keyof PlainRoutes> = {
  Language,
  Reminders,
  ReferenceClock,
  WearAndService,
  PositionRates,
};
