import { html, type SafeHtml } from '@remix-run/html-template';
import type { LegalDocument } from '../../src/domain/legal';
import { page } from './page';

export function legalPage({ title, summary, sections }: LegalDocument, email: string): SafeHtml {
  const text = sections.map(({ heading, paragraphs }) => [
    html`<h2>${heading}</h2>`,
    paragraphs.map((paragraph) => html`<p>${paragraph}</p>`),
  ]);
  return page({
    title,
    description: summary,
    main: html`<article class="prose">
      <h1>${title}</h1>
      <p class="lead">${summary}</p>
      ${text}
      <h2>Contact</h2>
      <p>Write to the operator of this server at <a href="mailto:${email}">${email}</a>.</p>
    </article>`,
  });
}
