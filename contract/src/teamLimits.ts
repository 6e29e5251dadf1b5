export const TEAM_LIMITS = {
  nameMinLength: 3,
  nameMaxLength: 30,
  jersey: 999,
  rejectionReasonLength: 200,
  positionLength: 40,
  noteLength: 280,
  skill: 5,
  /** Per sender. Accepted invites and requests are not counted. */
  joinRequestsPerHour: 120,
  /** The part of `joinRequestsPerHour` that can go to one user or one team. */
  joinRequestsPerRecipientPerHour: 5,
} as const;
