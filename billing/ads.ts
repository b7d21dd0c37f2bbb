export interface AdConditions {
  consent: 'unknown' | 'granted' | 'denied';
  pro: boolean;
  timegrapherOnScreen: boolean;
}

export const mayRequestAd = ({ consent, pro, timegrapherOnScreen }: AdConditions): boolean =>
  consent === 'granted' && !pro && !timegrapherOnScreen;
