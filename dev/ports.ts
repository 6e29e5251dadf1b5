export const DEV_PORTS = {api: 3000, identityProvider: 3001, app: 8081, mailbox: 1080, smtp: 1025};
