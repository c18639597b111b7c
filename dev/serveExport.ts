// Serves the exported preview on localhost: tsx dev/serveExport.ts PORT
import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, 'dist');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

export function serveExport(port: number): Server {
  return createServer((request, response) => {
    // URL parsing resolves dot segments, so the path stays inside EXPORT_DIRECTORY.
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (content) => response.writeHead(200, { 'Content-Type': contentType }).end(content),
      () => response.writeHead(404).end(),
    );
  }).listen(port, 'localhost');
}

if (require.main === module) serveExport(Number(process.argv[2]));
