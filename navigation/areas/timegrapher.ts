import type { Reference } from '../../records/calibration';
import type { Position } from '../../records/shapes';
import type { Take } from '../../records/takes';
import Calibration from '../../screens/Calibration';
import CalibrationRun from '../../screens/CalibrationRun';
import Coach from '../../screens/Coach';
import SaveResult from '../../screens/SaveResult';
import Timegrapher from '../../screens/Timegrapher';
import TimegrapherResults from '../../screens/TimegrapherResults';
import type { Screens } from '../routes';

export type TimegrapherRoutes = {
  Timegrapher: { watchId: string } | undefined;
  SaveResult: { take: Take; watchId: string | null; position: Position };
  TimegrapherResults: { watchId: string };
  Calibration: undefined;
  CalibrationRun: { reference: Reference };
  Coach: { watchId: string };
};

export const timegrapherScreens: Screens<keyof TimegrapherRoutes> = {
  Timegrapher,
  SaveResult,
  TimegrapherResults,
  Calibration,
  CalibrationRun,
  Coach,
};
