import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

const { result } = concurrently(
  [
    // concurrently replaces {@} with this script's arguments, such as --feed.
    { name: 'server', command: 'tsx dev/main.ts {@}', cwd: 'server' },
    { name: 'phone', command: 'react-native start --port 8081 --no-interactive' },
    { name: 'preview', command: 'npm run --silent dev:preview' },
  ],
  {
    additionalArguments: process.argv.slice(2),
    killOthersOn: ['failure'],
    prefixColors: ['auto'],
    padPrefix: true,
  },
);

result.catch(() => {
  process.exitCode = 1;
});
