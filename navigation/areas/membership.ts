import Membership from '../../screens/Membership';
import type { Screens } from '../routes';

export type MembershipRoutes = {
  Membership: undefined;
};

export const membershipScreens: Screens<keyof MembershipRoutes> = {
  Membership,
};
