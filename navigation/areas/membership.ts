import type { Feature } from '../../billing/gates';
import Membership from '../../screens/Membership';
import Themes from '../../screens/Themes';
import type { Screens } from '../routes';

export type MembershipRoutes = {
  Membership: undefined;
  Themes: undefined;
};

/** These cover the tab bar. */
export type CoverRoutes = {
  Paywall: { feature: Feature } | undefined;
  Terms: undefined;
  Privacy: undefined;
};

export const membershipScreens: Screens<keyof MembershipRoutes> = {
  Membership,
  Themes,
};
