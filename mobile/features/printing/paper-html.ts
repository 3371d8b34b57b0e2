import type { Language } from '@dohani/domain';
import Mustache from 'mustache';
import { PALETTES } from '@/constants/colours';
import type { Letterhead, Paper } from './paper';

const { ink, muted, line, field } = PALETTES.light;

const STYLE = `
  @page { size: A4; margin: 12mm; }
  body { margin: 0; color: ${ink}; font: 12px/1.5 'Noto Sans', 'Noto Sans Devanagari', sans-serif; }
  article + article { break-before: page; page-break-before: always; }
  header { display: flex; gap: 12px; align-items: center; padding-bottom: 8px; border-bottom: 2px solid; }
  img { max-width: 64px; max-height: 64px; }
  h1, h2, p { margin: 0; overflow-wrap: anywhere; }
  h1 { font-size: 19px; }
  h2 { flex: none; margin-left: auto; font-size: 16px; text-align: right; }
  mark { display: block; padding: 0 8px; border: 2px solid; background: none; text-align: center; }
  table { width: 100%; margin-top: 10px; border-collapse: collapse; }
  tr, .sums, footer { break-inside: avoid; page-break-inside: avoid; }
  caption { font-weight: 700; text-align: left; }
  th, td { padding: 0 6px; text-align: right; vertical-align: top; }
  th:first-child, td:first-child, .facts td { text-align: left; }
  .facts td { overflow-wrap: anywhere; }
  .facts td:first-child { width: 110px; color: ${muted}; }
  .lines th { background: ${field}; border-bottom: 1px solid; white-space: pre-line; }
  .lines td { border-bottom: 1px solid ${line}; }
  .lines td:first-child { overflow-wrap: anywhere; }
  .sums { width: 320px; margin-left: auto; }
  .strong td { border-top: 1px solid; font-weight: 700; }
  .sums .strong { font-size: 15px; }
  .note { margin-top: 6px; color: ${muted}; }
  footer { display: flex; justify-content: space-between; }
  footer p { width: 200px; margin-top: 72px; border-top: 1px solid; text-align: center; }`;

// Mustache escapes every value, so a user's text cannot become markup.
const TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head><meta charset="utf-8"><title>{{fileTitle}}</title><style>${STYLE}</style></head>
<body>{{#papers}}<article>
  <header>
    {{#letterhead.logo}}<img alt="" src="{{.}}">{{/letterhead.logo}}
    <div><h1>{{letterhead.name}}</h1><p>{{letterhead.phone}}</p></div>
    <h2>{{title}}{{#mark}}<mark>{{.}}</mark>{{/mark}}</h2>
  </header>
  <table class="facts">{{#facts}}<tr><td>{{label}}</td><td><b>{{value}}</b></td></tr>{{/facts}}</table>
  {{#tables}}<table class="lines">
    {{#caption}}<caption>{{.}}</caption>{{/caption}}
    <thead><tr>{{#headings}}<th>{{.}}</th>{{/headings}}</tr></thead>
    {{#rows}}<tr>{{#.}}<td>{{.}}</td>{{/.}}</tr>{{/rows}}
    <tr class="strong">{{#totals}}<td>{{.}}</td>{{/totals}}</tr>
  </table>{{/tables}}
  <table class="sums">
    {{#sums}}<tr{{#isMain}} class="strong"{{/isMain}}><td>{{label}}</td><td>{{value}}</td></tr>{{/sums}}
  </table>
  {{#notes}}<p class="note">{{.}}</p>{{/notes}}
  <footer>{{#signatures}}<p>{{.}}</p>{{/signatures}}</footer>
</article>{{/papers}}</body>
</html>`;

/** A4 pages. Each paper starts a new one. */
export function papersAsHtml(view: {
  papers: Paper[];
  letterhead: Letterhead;
  language: Language;
  fileTitle: string;
}): string {
  return Mustache.render(TEMPLATE, view);
}
