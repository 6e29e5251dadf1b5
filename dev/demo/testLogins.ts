export const DEMO_SCHOOL = {name: 'Lakeside University', domain: 'lakeside.example.edu'};
export const SECOND_SCHOOL = {name: 'Hillcrest College', domain: 'hillcrest.example.edu'};

export const TEST_LOGINS = {
  admin: {role: 'Admin', displayName: 'Riley Chen', email: `riley.chen@${DEMO_SCHOOL.domain}`},
  captain: {
    role: 'Captain',
    displayName: 'Maya Okafor',
    email: `maya.okafor@${DEMO_SCHOOL.domain}`,
  },
  player: {role: 'Player', displayName: 'Jonah Park', email: `jonah.park@${DEMO_SCHOOL.domain}`},
};
