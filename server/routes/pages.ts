import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { SafeHtml } from '@remix-run/html-template';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { LEGAL_DOCUMENTS } from '../../src/domain/legal';
import { slug as slugSchema } from '../../src/domain/wire';
import type { AppOptions } from '../app';
import { legalPage } from '../pages/legalPage';
import { notFoundPage } from '../pages/notFoundPage';
import { LOGO_PATH } from '../pages/page';
import { statsPage } from '../pages/statsPage';
import { statsPageUrl } from './share';

const LOGO_FILE = join(__dirname, '../../assets/images/logo.png');
const FONT_FILE = join(__dirname, '../../assets/fonts/SpaceMono-Bold.ttf');

function sendPage(reply: FastifyReply, page: SafeHtml): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(page.toString());
}

function serveFile(app: FastifyInstance, path: string, type: string, file: string): void {
  app.get(path, async (_request, reply) => {
    const bytes = await readFile(file);
    return reply.type(type).header('cache-control', 'public, max-age=604800').send(bytes);
  });
}

export function pageRoutes(app: FastifyInstance, options: AppOptions): void {
  app.get<{ Params: { slug: string } }>('/public/:slug', async (request, reply) => {
    const slug = request.params.slug.toLowerCase();
    const logbook = slugSchema.safeParse(slug).success && (await options.store.publicLogbook(slug));
    if (!logbook) return sendPage(reply.code(404), notFoundPage);
    return sendPage(reply, statsPage(logbook, statsPageUrl(slug, request, options.publicUrl)));
  });

  for (const document of Object.values(LEGAL_DOCUMENTS)) {
    app.get(document.path, async (_request, reply) =>
      sendPage(reply, legalPage(document, options.contactEmail)),
    );
  }

  serveFile(app, LOGO_PATH, 'image/png', LOGO_FILE);
  serveFile(app, '/assets/figures.ttf', 'font/ttf', FONT_FILE);
  app.setNotFoundHandler(async (_request, reply) => sendPage(reply.code(404), notFoundPage));
}
