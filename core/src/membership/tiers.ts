export const TIERS = ['bronze', 'silver', 'gold', 'platinum'] as const;
export type Tier = (typeof TIERS)[number];

export const POINTS_PER_ADOPTION = 10;

const TIER_LADDER = [
  { tier: 'bronze', points: 0, bonusScans: 0 },
  { tier: 'silver', points: 100, bonusScans: 1 },
  { tier: 'gold', points: 300, bonusScans: 2 },
  { tier: 'platinum', points: 800, bonusScans: 3 },
] as const;

export function standingAt(points: number) {
  const { tier, bonusScans } = TIER_LADDER.filter((rung) => rung.points <= points).at(-1) ?? TIER_LADDER[0];
  return { points, tier, bonusScans, nextTier: TIER_LADDER.find((rung) => rung.points > points) ?? null };
}
