import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const WEB_BUILD = fileURLToPath(new URL('../../../mobile/dist/web', import.meta.url));

export function webVersion(): Router {
  // Built files carry their hash in their names, so a browser can keep them.
  const builtFiles = (folder: string) =>
    express.static(`${WEB_BUILD}/${folder}`, { immutable: true, maxAge: '1y', fallthrough: false });

  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app/_expo', builtFiles('_expo'))
    .use('/app/assets', builtFiles('assets'))
    .use('/app', express.static(WEB_BUILD))
    .get('/app/*screen', (_request, response) =>
      response.sendFile('index.html', { root: WEB_BUILD }),
    );
}
