import { promisify } from 'node:util';
import express, { type Router } from 'express';
import type { ServerParts } from '../parts/server-parts';
import { visitorOf } from '../services/caller';
import { CALLBACK_PATH, returnFromProvider } from '../services/social-sign-in';
import { describeApi } from './openapi';

const receiveForm = promisify(express.text({ type: 'urlencoded' }));

/** What browsers, identity providers and phone systems ask for, as opposed to the app. */
export function webRouter(parts: ServerParts): Router {
  const router = express.Router();
  const { ios, android } = parts.appIds;

  let apiDescription: object | undefined;
  router.get('/openapi.json', (_request, response) => {
    response.json((apiDescription ??= describeApi(parts.publicUrl)));
  });

  router.get(CALLBACK_PATH, async (request, response) => {
    const { searchParams } = new URL(request.url, parts.publicUrl);
    response.redirect(303, await returnFromProvider(visitorOf(parts), searchParams));
  });
  // Apple posts its answer as a form. One that cannot be read leads back to the app, as an empty one does.
  router.post(CALLBACK_PATH, async (request, response) => {
    await receiveForm(request, response).catch(() => undefined);
    response.redirect(303, await returnFromProvider(visitorOf(parts), new URLSearchParams(request.body)));
  });

  if (ios) {
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details: [{ appIDs: [ios], components: [{ '/': '/r/*' }] }] } });
    });
  }
  if (android) {
    const target = {
      namespace: 'android_app',
      package_name: android.packageName,
      sha256_cert_fingerprints: android.fingerprints,
    };
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }
  return router;
}
