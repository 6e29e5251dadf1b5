const SKILL_LABELS = ['New to it', 'Casual', 'Solid', 'Strong', 'Competitive'];

export const SKILL_LEVELS = SKILL_LABELS.map((_label, index) => index + 1);

/** "Skill 4 of 5 · Strong" */
export function describeSkill(skill: number): string {
  return `Skill ${skill} of ${SKILL_LEVELS.length} · ${SKILL_LABELS[skill - 1]}`;
}
