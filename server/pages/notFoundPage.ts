import { html } from '@remix-run/html-template';
import { page } from './page';

const description = 'Check the link. If it is right, the driver isn’t sharing this page.';

export const notFoundPage = page({
  title: 'Page not found',
  description,
  main: html`<div class="prose">
    <h1>Page not found</h1>
    <p class="lead">${description}</p>
  </div>`,
});
