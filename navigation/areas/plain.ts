import Language from '../../screens/Language';
import Reminders from '../../screens/Reminders';
import ReferenceClock from '../../screens/ReferenceClock';
import WearAndService from '../../screens/WearAndService';
import PositionRates from '../../screens/PositionRates';
import ServiceEdit from '../../screens/ServiceEdit';
import WearEdit from '../../screens/WearEdit';
import type { ServiceEntry } from '../../records/shapes';
import type { WearDay } from '../../records/wear';
import type { Screens } from '../routes';

export type PlainRoutes = {
  Language: undefined;
  Reminders: undefined;
  ReferenceClock: undefined;
  WearAndService: { watchId: string };
  WearEdit: { watchId: string; stored?: WearDay };
  ServiceEdit: { watchId: string; stored?: ServiceEntry };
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
