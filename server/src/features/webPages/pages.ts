import escapeHtml from 'escape-html';

import type { Settings } from '../../dependencies.js';
import { type Language, renderTemplate } from '../../locales/language.js';
import { renderPrivacyNotice } from '../../locales/privacyNotice.js';
import { WEB_PAGE_TEXT } from '../../locales/webPages.js';

const STYLESHEET = `
  body { max-width: 40rem; margin: 0 auto; padding: 1.5rem; background: #0e0e0d; color: #f6f5f0; font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: break-word; }
  header { display: flex; justify-content: space-between; gap: 1rem; color: #a8a8a3; }
  h1 { font-family: Georgia, serif; line-height: 1.3; }
  h2, a { color: #ffc82c; font-size: 1rem; }
  label { display: block; margin: 1.5rem 0 0.4rem; font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; padding: 0.8rem 1rem; border-radius: 12px; font: inherit; }
  input { border: 1px solid #73736e; background: #181816; color: inherit; }
  button { margin-top: 0.75rem; border: 0; background: #ffc82c; color: #0e0e0d; font-weight: 600; }
  [role='alert'] { color: #ff7a75; }`;

export type PageContext = { language: Language; settings: Settings };

export type DeletionPageState = {
  step: 'contact' | 'code' | 'deleted' | 'noAccount';
  contact: string;
  errorMessage?: string;
};

function renderPage({ language, settings }: PageContext, title: string, bodyHtml: string): string {
  const otherLanguage: Language = language === 'en' ? 'kn' : 'en';
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${STYLESHEET}</style>
<header>
  ${escapeHtml(settings.associationName)}
  <a lang="${otherLanguage}" href="?language=${otherLanguage}">${WEB_PAGE_TEXT[language].otherLanguage}</a>
</header>
<main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
</html>`;
}

function renderParagraphs(paragraphs: string[]): string {
  return paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('');
}

export function renderPrivacyPage(context: PageContext): string {
  const { summary, sections } = renderPrivacyNotice(context.language, context.settings);
  const sectionsHtml = sections.map(
    ({ heading, paragraphs }) => `<h2>${escapeHtml(heading)}</h2>${renderParagraphs(paragraphs)}`,
  );
  return renderPage(
    context,
    WEB_PAGE_TEXT[context.language].privacyTitle,
    renderParagraphs([summary]) + sectionsHtml.join(''),
  );
}

export function renderDeletionPage(
  context: PageContext,
  { step, contact, errorMessage }: DeletionPageState,
): string {
  const text = WEB_PAGE_TEXT[context.language];
  const renderText = (template: string): string =>
    escapeHtml(renderTemplate(template, { contact, supportContact: context.settings.supportContact }));
  if (step === 'deleted' || step === 'noAccount') {
    return renderPage(context, text.deletionTitle, `<p role="status">${renderText(text[step])}</p>`);
  }

  const fieldsHtml =
    step === 'contact'
      ? `<label for="contact">${renderText(text.contactLabel)}</label>
         <input id="contact" name="contact" value="${escapeHtml(contact)}" autocomplete="username" autocapitalize="none" required>`
      : `<input type="hidden" name="contact" value="${escapeHtml(contact)}">
         <label for="code">${renderText(text.codeLabel)}</label>
         <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>`;
  return renderPage(
    context,
    text.deletionTitle,
    `<p>${renderText(text.deletionConsequences)}</p>
     <form method="post">
       ${fieldsHtml}
       ${errorMessage ? `<p role="alert">${escapeHtml(errorMessage)}</p>` : ''}
       <button>${renderText(step === 'contact' ? text.sendCode : text.deleteAccount)}</button>
     </form>
     ${step === 'code' ? `<p><a href="?language=${context.language}">${renderText(text.requestNewCode)}</a></p>` : ''}
     <p>${renderText(text.deletionAlternatives)}</p>`,
  );
}
