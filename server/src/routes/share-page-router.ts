import { PICTURES, Refusal, ROUTES } from '@zestover/core';
import express, { type Router } from 'express';
import type { ServerParts } from '../parts/server-parts';
import { visitorOf } from '../services/caller';
import { readSharedRecipe, shareUrl } from '../services/sharing';
import { coverPng, FONT_FACES, pictureSvg, readFont } from '../share-page/artwork';
import { recipePage, withdrawnPage } from '../share-page/pages';
import { refuseUnknownPath } from './refusals';

/** The page that a share link opens for a friend without the app, and everything that it loads. */
export function sharePageRouter(parts: ServerParts): Router {
  const router = express.Router({ strict: true });

  router.get('/r/:code', async (request, response) => {
    const visitor = visitorOf(parts);
    response.set('Cache-Control', 'no-store');
    try {
      const { code } = ROUTES.getSharedRecipe.params.safeParse(request.params).data ?? refuseUnknownPath();
      const links = {
        publicUrl: parts.publicUrl,
        page: shareUrl(visitor, code),
        app: `${parts.appUrl}r/${code}`,
      };
      response.send(recipePage(await readSharedRecipe(visitor, code), links));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      response.status(404).send(withdrawnPage());
    }
  });

  function serveFiles<Name extends string>(
    folder: string,
    extension: string,
    names: readonly Name[],
    read: (name: Name) => Promise<string | Buffer>,
  ) {
    router.get(`/${folder}/:file`, async (request, response) => {
      const name =
        names.find((name) => `${name}.${extension}` === request.params.file) ?? refuseUnknownPath();
      const content = await read(name);
      response.type(extension).set('Cache-Control', 'public, max-age=604800').send(content);
    });
  }
  serveFiles('fonts', 'woff2', FONT_FACES, readFont);
  serveFiles('pictures', 'svg', PICTURES, pictureSvg);
  serveFiles('covers', 'png', PICTURES, coverPng);
  return router;
}
