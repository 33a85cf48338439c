import {
  dayIn,
  inFridge,
  isPaid,
  Refusal,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type ROUTES,
} from '@zestover/core';
import type { RecipeWriter } from '../../server/src/parts/recipe-writer';
import type { Household, Records } from './records';

type Routes = typeof ROUTES;

export interface Parts {
  now(): Date;
  newId(): string;
  recipeWriter: RecipeWriter;
  publicUrl: string;
}

export interface Visitor extends Parts {
  records: Records;
  home?: Household;
  token: string;
}

export interface Caller extends Visitor {
  home: Household;
}

type Call<Name extends RouteName> = RouteInput<Name> &
  (Routes[Name] extends { open: true } ? Visitor : Caller) &
  (Routes[Name] extends { photo: true } ? { photo: Buffer } : unknown);

type Reply<Name extends RouteName> = Routes[Name] extends { image: true } ? Buffer : RouteReply<Name>;

export type Handlers = { [Name in RouteName]: (call: Call<Name>) => Reply<Name> | Promise<Reply<Name>> };

export const todayOf = ({ home, now }: Caller) => dayIn(home.user.timeZone, now());

export function kitchenOf(caller: Caller) {
  const { items, user } = caller.home;
  const today = todayOf(caller);
  return { items: inFridge([...items.values()]), restrictions: user.preferences, day: today, today };
}

export function requireSubscription({ home }: Caller): void {
  if (!isPaid(home.subscription)) throw new Refusal('paid-only', 'Subscribe to get this.');
}
