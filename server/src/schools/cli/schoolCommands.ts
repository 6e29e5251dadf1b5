import type {Command} from 'commander';
import type {Database} from '../../db/database';
import {addSchool} from '../addSchool';
import {appointAdminByEmail} from '../adminRole';
import {editSchool} from '../editSchool';
import {listSchools, requireSchoolByName, type SchoolSummary} from '../listSchools';
import {runWithSchoolLock} from '../scope';
import {defineAction} from './defineAction';
import {collectDomains, parseEmail, parseName, parseTimeZone} from './optionParsers';

interface EditOptions {
  school: string;
  name?: string;
  timeZone?: string;
  addDomain?: string[];
  removeDomain?: string[];
}

function formatSchool({name, timeZone, domains, admins}: SchoolSummary): string {
  return [
    name,
    `  Time zone  ${timeZone}`,
    ...domains.map(({domain, issuer}) => `  Domain     ${domain} (${issuer ?? 'emailed codes'})`),
    ...admins.map(({email}) => `  Admin      ${email}`),
  ].join('\n');
}

async function runAddSchool(
  db: Database,
  {
    name,
    domain,
    timeZone,
    admin,
  }: {name: string; domain: string[]; timeZone: string; admin: string},
) {
  await addSchool(db, {name, timeZone, domains: domain, adminEmail: admin});
  return `Added ${name}. ${admin} can sign in as its admin.`;
}

async function runListSchools(db: Database) {
  const schools = await listSchools(db);
  return schools.map(formatSchool).join('\n\n') || 'No schools yet. Run add-school to create one.';
}

async function runEditSchool(db: Database, {school: currentName, ...changes}: EditOptions) {
  if (Object.keys(changes).length === 0) {
    throw new Error('Pass at least one of --name, --time-zone, --add-domain and --remove-domain.');
  }
  const {name, timeZone, addDomain = [], removeDomain = []} = changes;
  const school = await requireSchoolByName(db, currentName);
  await editSchool(db, school.id, {
    name,
    timeZone,
    addedDomains: addDomain,
    removedDomains: removeDomain,
  });
  return `Updated ${name ?? school.name}.`;
}

async function runAppointAdmin(db: Database, options: {school: string; email: string}) {
  const {id: schoolId, name} = await requireSchoolByName(db, options.school);
  await runWithSchoolLock(db, {schoolId}, trx => appointAdminByEmail(trx, schoolId, options.email));
  return `${options.email} is an admin of ${name}.`;
}

export function registerSchoolCommands(program: Command): void {
  program
    .command('add-school')
    .description('create a school and its first admin')
    .requiredOption('--name <name>', "the school's name", parseName)
    .requiredOption('--domain <domain...>', 'an email domain; repeat for more', collectDomains)
    .requiredOption('--time-zone <zone>', 'an IANA zone, such as America/New_York', parseTimeZone)
    .requiredOption('--admin <email>', "the first admin's email, at one of the domains", parseEmail)
    .action(defineAction(runAddSchool));

  program
    .command('list-schools')
    .description("list each school's time zone, domains and admins")
    .action(defineAction(runListSchools));

  program
    .command('edit-school')
    .description("change a school's name, time zone or domains")
    .requiredOption('--school <name>', "the school's current name", parseName)
    .option('--name <name>', 'the new name', parseName)
    .option('--time-zone <zone>', 'the new IANA zone; games keep their UTC times', parseTimeZone)
    .option('--add-domain <domain...>', 'an email domain to accept', collectDomains)
    .option('--remove-domain <domain...>', 'an email domain to stop accepting', collectDomains)
    .action(defineAction(runEditSchool));

  program
    .command('appoint-admin')
    .description('make someone an admin, even before their first sign-in')
    .requiredOption('--school <name>', "the school's name", parseName)
    .requiredOption('--email <email>', "an email at one of the school's domains", parseEmail)
    .action(defineAction(runAppointAdmin));
}
