import { html, type SafeHtml } from '@remix-run/html-template';
import { LEGAL_DOCUMENTS } from '../../src/domain/legal';
import { STYLES } from './styles';

export const LOGO_PATH = '/assets/logo.png';

interface PageParts {
  title: string;
  description: string;
  head?: SafeHtml;
  main: SafeHtml;
}

const styleElement = html.raw`<style>${STYLES}</style>`;

const legalLinks = Object.values(LEGAL_DOCUMENTS).map(
  ({ path, title }) => html`<a href="${path}">${title}</a>`,
);

export function page({ title, description, head, main }: PageParts): SafeHtml {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Stintbook</title>
        <meta name="description" content="${description}" />
        <link rel="icon" href="${LOGO_PATH}" />
        ${head} ${styleElement}
      </head>
      <body>
        <header class="brand">
          <img src="${LOGO_PATH}" alt="" width="32" height="32" />Stintbook
        </header>
        <main>${main}</main>
        <footer>
          <p>Stintbook. Every lap, every season.</p>
          <nav>${legalLinks}</nav>
        </footer>
      </body>
    </html>`;
}
