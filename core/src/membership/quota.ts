import { standingAt } from './tiers';

export const FRIDGE_SCANS_A_DAY = { free: 2, paid: 5 };
export const FREE_DISH_SCANS_A_DAY = 2;

interface Member {
  isPro: boolean;
  points: number;
}

/** Null means unlimited. */
export function dailyScans({ isPro, points }: Member): { fridgeScans: number; dishScans: number | null } {
  return {
    fridgeScans: FRIDGE_SCANS_A_DAY[isPro ? 'paid' : 'free'] + standingAt(points).bonusScans,
    dishScans: isPro ? null : FREE_DISH_SCANS_A_DAY,
  };
}

export function countScans(member: Member, used: { fridgeScans: number; dishScans: number }) {
  const allowed = dailyScans(member);
  return {
    fridgeScans: used.fridgeScans,
    dishScans: used.dishScans,
    bonusScans: standingAt(member.points).bonusScans,
    fridgeScansLeft: Math.max(0, allowed.fridgeScans - used.fridgeScans),
    dishScansLeft: allowed.dishScans === null ? null : Math.max(0, allowed.dishScans - used.dishScans),
  };
}
