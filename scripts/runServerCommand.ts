// Usage: tsx scripts/runServerCommand.ts EXECUTABLE [ARGUMENT...]
import { runServerCommand } from './serverEnvironment';

const [name = 'python', ...args] = process.argv.slice(2);
runServerCommand(name, args);
