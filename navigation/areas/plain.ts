import Language from '../../screens/Language';
import Reminders from '../../screens/Reminders';
import ReferenceClock from '../../screens/ReferenceClock';
import WearAndService from '../../screens/WearAndService';
import PositionRates from '../../screens/PositionRates';
import ServiceEdit from '../../screens/ServiceEdit';
import WearEdit from '../../screens/WearEdit';
import type { Screens } from '../routes';

export type PlainRoutes = {
  Language: undefined;
  Reminders: undefined;
  ReferenceClock: undefined;
  WearAndService: { watchId: string };
  WearEdit: { watchId: string; date?: string };
  ServiceEdit: { watchId: string; entryId?: string };
  PositionRates: { watchId: string };
};

export const plainScreens: Screens<keyof PlainRoutes> = {
  Language,
  Reminders,
  ReferenceClock,
  WearAndService,
  WearEdit,
  ServiceEdit,
  PositionRates,
};
