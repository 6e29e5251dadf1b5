/** Saves stat lines for `game`. Each entry is `[team, player, valuesByKey]`. */
export function saveStatLines(admin, game, entries) {
  const lines = entries.flatMap(([team, player, values]) =>
    Object.entries(values).map(([key, value]) => ({
      teamId: team.id,
      userId: player.id,
      key,
      value,
    })),
  );
  return admin.patch(`/games/${game.id}/box-score`, {lines});
}

/**
 * Ants beat Bees 5–3, then lose 1–2. The striker has 4 goals in 2 games for Ants; the winger has 2
 * in 1 for Ants; the rival has 3 in 1 for Bees.
 */
export async function createSeasonWithStats(campus) {
  const league = await campus.createSeason(['Ants', 'Bees', 'Cats'], {teamSize: 2});
  const {Ants, Bees} = league.teams;
  const [striker, winger] = Ants.members;
  const rival = Bees.captain;

  const firstGame = await league.playGame('Ants', 'Bees', 5, 3);
  await saveStatLines(campus.admin, firstGame, [
    [Ants, striker, {goals: 3, assists: 1}],
    [Ants, winger, {goals: 2, assists: 1}],
    [Bees, rival, {goals: 3, assists: 0}],
  ]);
  const secondGame = await league.playGame('Bees', 'Ants', 2, 1);
  await saveStatLines(campus.admin, secondGame, [[Ants, striker, {goals: 1}]]);
  return {league, striker, winger, rival, firstGame, secondGame};
}
