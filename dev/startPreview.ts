// The phone server needs the terminal for its QR code and keys, so this runs the preview's server
// without it, and prints only the address, the errors and an unexpected exit.
import { spawn } from 'node:child_process';

const PORT = String(process.env.PREVIEW_PORT ?? 8082);

const server = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--offline', '--port', PORT],
  { env: { ...process.env, BROWSER: 'none' }, stdio: ['ignore', 'pipe', 'inherit'] },
);

let output = '';
server.stdout.on('data', (chunk: Buffer) => {
  output += chunk.toString();
  if (chunk.includes('Waiting on')) console.log(`\nBrowser preview: http://localhost:${PORT}\n`);
});

server.on('close', (exitCode, signal) => {
  if (signal) return;
  console.error(
    `${output}\nThe preview server on port ${PORT} exited with code ${exitCode}. PREVIEW_PORT sets another port.`,
  );
  process.exitCode = 1;
});
