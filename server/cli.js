#!/usr/bin/env node
import { commands } from './commands.js';
import { version } from './version.js';

const PROGRAM = 'pediatric-telemedicine';

const usageOf = name => [name, commands[name].takes].filter(Boolean).join(' ');

const HELP = [
  `Usage: ${PROGRAM} COMMAND`,
  '',
  ...Object.keys(commands).map(name => `  ${usageOf(name).padEnd(24)}${commands[name].summary}`),
  `  ${'--help, --version'.padEnd(24)}Show this, or the version`,
  '',
  'Settings come from the environment: DATA_DIR, DATABASE_URL, HOST, PORT and more.',
  'docs/running.md lists them all.',
].join('\n');

function fail(message, status) {
  console.error(message);
  process.exit(status);
}

const [name, ...given] = process.argv.slice(2);
const asked = flags => [name, ...given].some(word => flags.includes(word));

if (name === 'help' || asked(['--help', '-h'])) console.log(HELP);
else if (asked(['--version'])) console.log(version);
else if (!name) fail(HELP, 2);
else if (!Object.hasOwn(commands, name)) fail(`There is no command "${name}".\n\n${HELP}`, 2);
else if (given.length !== (commands[name].takes ? 1 : 0) || given[0]?.startsWith('-')) {
  fail(`Usage: ${PROGRAM} ${usageOf(name)}`, 2);
} else {
  // Whatever this program writes is for its owner alone.
  process.umask(0o077);
  await commands[name].run(...given).catch(error => fail(error.message, 1));
}
