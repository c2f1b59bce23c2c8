import { loadConfig } from './config';
import { createServer } from './createServer';

async function startServer(): Promise<void> {
  const config = loadConfig(process.env);
  const server = await createServer(config, { fetchFromGoogle: fetch, logStream: process.stdout });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  await server.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
