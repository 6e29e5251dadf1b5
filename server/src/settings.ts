import {
  cleanEnv,
  EnvMissingError,
  host,
  makeValidator,
  port,
  str,
  type ReporterOptions,
} from 'envalid';

export interface ServerSettings {
  /** The origin at which devices reach this server. */
  publicUrl: string;
  /** The origin of the web app, for links. In production it equals `publicUrl`. */
  webAppUrl: string;
  /** Origins other than `publicUrl` from which browsers may call the API. */
  allowedOrigins: string[];
  /** Deep-link prefixes of the phone app besides its own scheme, to which single sign-on may return. */
  extraLinkPrefixes?: string[];
  /** The exported web app to serve, if any. */
  webAppDirectory?: string;
  trustProxy?: string;
  logLevel: string;
}

function defineUrl(protocols: string[]) {
  return makeValidator(value => {
    if (!URL.canParse(value) || !protocols.includes(new URL(value).protocol)) {
      throw new Error(`expected a URL that starts with ${protocols.join('// or ')}//`);
    }
    return value;
  })();
}

function throwFirstError<Settings>({errors}: ReporterOptions<Settings>): void {
  for (const [name, error] of Object.entries<Error | undefined>(errors)) {
    throw new Error(
      error instanceof EnvMissingError
        ? `${name} is not set.`
        : `${name} is invalid: ${error?.message}`,
    );
  }
}

const DATABASE_URL = defineUrl(['postgres:', 'postgresql:']);

const MAIL_FROM = makeValidator(value => {
  if (!/\S@\S/.test(value)) {
    throw new Error('expected an email address');
  }
  return value;
})();

export function readDatabaseUrl(): string {
  return cleanEnv(process.env, {DATABASE_URL}, {reporter: throwFirstError}).DATABASE_URL;
}

export function readEnvironment() {
  return cleanEnv(
    process.env,
    {
      DATABASE_URL,
      SMTP_URL: defineUrl(['smtp:', 'smtps:']),
      MAIL_FROM,
      PUBLIC_URL: defineUrl(['http:', 'https:']),
      HOST: host({default: '127.0.0.1'}),
      PORT: port({default: 3000}),
      TRUST_PROXY: str({default: 'loopback'}),
      LOG_LEVEL: str({default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent']}),
    },
    {reporter: throwFirstError},
  );
}
