import { colors } from '@fuelmark/frontend/src/constants/theme';

const STYLES = `
  * { box-sizing: border-box; margin: 0 }
  body { display: grid; gap: 16px; max-width: 460px; margin: auto; padding: 24px 16px;
    background: ${colors.background}; color: ${colors.text}; font: 16px/1.4 system-ui, sans-serif }
  header, small, label { color: ${colors.secondaryText}; font-size: 14px }
  a { color: ${colors.accentText} }
  form, section, label { display: grid; gap: 12px; overflow-wrap: anywhere }
  form, section { padding: 16px; border-radius: 16px; background: ${colors.card} }
  input, button, .button { min-height: 50px; padding: 14px; border: 0; border-radius: 14px; font: inherit }
  input { width: 100%; border: 1px solid ${colors.inputBorder}; background: none; color: ${colors.text};
    font-size: 16px }
  button, .button { background: ${colors.accent}; color: ${colors.onAccent}; font-weight: 700;
    text-align: center; text-decoration: none; cursor: pointer }
  .secondary { background: ${colors.raised}; color: ${colors.text} }
`;

export interface Markup {
  source: string;
}

interface PageRequest {
  /** The path's second segment, such as the listing id in `/checkout/{listingId}`. */
  id: string;
  url: URL;
}

export interface Route {
  renderPage: (request: PageRequest) => Promise<Markup>;
  /** Returns the address to show next. */
  submitForm?: (request: PageRequest, form: URLSearchParams) => Promise<string>;
}

type MarkupValue = Markup | Markup[] | string;

function toSource(value: MarkupValue): string {
  if (Array.isArray(value)) return value.map(toSource).join('');
  if (typeof value !== 'string') return value.source;
  return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes interpolated strings. */
export function html(parts: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: String.raw({ raw: parts }, ...values.map(toSource)) };
}

export function renderLayout(title: string, content: MarkupValue): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${{ source: STYLES }}
        </style>
      </head>
      <body>
        <header><a href="/">Fuelmark stand-in website</a> · No money moves here.</header>
        <h1>${title}</h1>
        ${content}
      </body>
    </html>`;
}
