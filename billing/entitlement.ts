import { z } from 'zod';
import { DAY_MS } from '../records/time';
import { PAID_THEMES, priceShape, PRO_PLANS, PRODUCTS, SUBSCRIPTIONS, type ProPlanId } from './products';

const subscriptionShape = z.object({
  plan: z.enum(SUBSCRIPTIONS),
  /** No store reports `unconfirmed`: it is a cached subscription whose renewal fell due out of the store's reach. */
  state: z.enum(['trial', 'active', 'grace', 'onHold', 'ended', 'unconfirmed']),
  /** When the trial, period or grace ends, or ended. */
  endsAt: z.number(),
  /** The next charge. Null once cancelled. */
  renewal: z.object({ plan: z.enum(SUBSCRIPTIONS), price: priceShape }).nullable(),
});

export const entitlementShape = z.object({
  pro: z.boolean(),
  source: z.enum([...PRO_PLANS, 'trial', 'none']),
  /** Null with lifetime, and without Pro. */
  expiresAt: z.number().nullable(),
  themes: z.array(z.enum(PAID_THEMES)),
  /** The latest one, which can run beside lifetime. */
  subscription: subscriptionShape.nullable(),
  awaitingApproval: z.array(z.enum(PRODUCTS)),
  /** The store's time at which all this holds. */
  asOf: z.number(),
});

export type Subscription = z.infer<typeof subscriptionShape>;
export type Entitlement = z.infer<typeof entitlementShape>;

export const NOTHING_OWNED: Entitlement = {
  pro: false,
  source: 'none',
  expiresAt: null,
  themes: [],
  subscription: null,
  awaitingApproval: [],
  asOf: 0,
};

export const givesPro = ({ state }: Pick<Subscription, 'state'>): boolean =>
  state === 'trial' || state === 'active' || state === 'grace';

export function toEntitlement(
  lifetime: boolean,
  rest: Omit<Entitlement, 'pro' | 'source' | 'expiresAt'>,
): Entitlement {
  const { subscription } = rest;
  if (lifetime) return { ...rest, pro: true, source: 'lifetime', expiresAt: null };
  if (!subscription || !givesPro(subscription))
    return { ...rest, pro: false, source: 'none', expiresAt: null };
  const source = subscription.state === 'trial' ? 'trial' : subscription.plan;
  return { ...rest, pro: true, source, expiresAt: subscription.endsAt };
}

/** What is left of an entitlement at a later time, with no word from the store. */
export function projectEntitlement(entitlement: Entitlement, asOf: number): Entitlement {
  let { subscription } = entitlement;
  if (subscription && givesPro(subscription) && subscription.endsAt <= asOf)
    subscription = { ...subscription, state: subscription.renewal ? 'unconfirmed' : 'ended' };
  return toEntitlement(entitlement.source === 'lifetime', { ...entitlement, subscription, asOf });
}

export const ownsAnything = ({ pro, themes }: Entitlement): boolean => pro || themes.length > 0;

/** A day that has begun counts as left. */
export const trialDaysLeft = ({ subscription, asOf }: Entitlement): number | null =>
  subscription?.state === 'trial' ? Math.ceil((subscription.endsAt - asOf) / DAY_MS) : null;

export const TRIAL_REMINDER_DAYS = 2;

/** How long until the owner should hear that the trial converts. Null if it will not, or that moment is past. */
export function msUntilTrialReminder({ subscription, asOf }: Entitlement): number | null {
  if (subscription?.state !== 'trial' || !subscription.renewal) return null;
  const wait = subscription.endsAt - TRIAL_REMINDER_DAYS * DAY_MS - asOf;
  return wait > 0 ? wait : null;
}

/** The Pro plans to offer, best value first. A subscription that awaits payment or a connection is not sold again. */
export function plansOnOffer({ subscription }: Entitlement): ProPlanId[] {
  const stalled = subscription?.state === 'onHold' || subscription?.state === 'unconfirmed';
  return stalled ? ['lifetime'] : ['annual', 'monthly', 'lifetime'];
}
