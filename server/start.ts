import cors from '@fastify/cors';
import Fastify from 'fastify';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { serveWebApp } from './webApp';

export async function startServer(env: NodeJS.ProcessEnv, builtWebDir: string): Promise<void> {
  const app = Fastify();
  app.register(cors);
  app.get('/time', (_request, reply) =>
    reply.header('cache-control', 'no-store').send({ now: new Date().toISOString() }),
  );
  const webDir = resolve(env.WEB_DIR ?? builtWebDir);
  if (existsSync(webDir)) serveWebApp(app, webDir);
  const url = await app.listen({ port: Number(env.PORT ?? 8787), host: env.HOST ?? '127.0.0.1' });
  console.log(`Listening on ${url}`);
}
