import { parseArgs } from 'node:util';
import { parseInput } from '../domain/commands/defineCommand.js';
import { ADMIN_COMMANDS } from './adminCommands.js';

const USAGE = [
  'Usage: npm run admin -- COMMAND [OPTION...]',
  ...Object.entries(ADMIN_COMMANDS).map(([name, { usage }]) => `  ${name} ${usage}`),
].join('\n');

function parseOptions(schema, args) {
  const names = Object.keys(schema.shape);
  const { values } = parseArgs({
    args,
    options: Object.fromEntries(names.map((name) => [name, { type: 'string' }])),
  });
  const missingNames = names.filter(
    (name) => !(name in values) && !schema.shape[name].safeParse(undefined).success,
  );
  if (missingNames.length > 0)
    throw new Error(`Missing ${missingNames.map((name) => `--${name}`).join(', ')}.`);
  return parseInput(schema, values);
}

/** Runs the operator's command line and returns its exit code. `connect()` returns the backend's services. */
export async function runAdminCommand([name, ...args], connect) {
  if (!Object.hasOwn(ADMIN_COMMANDS, name)) {
    const isHelpRequest = [undefined, 'help', '--help'].includes(name);
    console.log(isHelpRequest ? USAGE : `Unknown command: ${name}\n${USAGE}`);
    return isHelpRequest ? 0 : 1;
  }
  try {
    const { schema, run } = ADMIN_COMMANDS[name];
    const options = parseOptions(schema, args);
    console.log(await run(await connect(), options));
    return 0;
  } catch (error) {
    console.error(error.field ? `--${error.field}: ${error.message}` : error.message);
    return 1;
  }
}
