import { describe, expect, it } from 'vitest';
import { html } from '../document/html';

describe('the html template tag', () => {
  it('escapes strings', () => {
    expect(html`${`<"a" & 'b'>`}`.markup).toBe('&lt;&quot;a&quot; &amp; &#39;b&#39;&gt;');
  });

  it('escapes the strings of a nested template once', () => {
    expect(html`${[html`<b>${'&'}</b>`, '<']}`.markup).toBe('<b>&amp;</b>&lt;');
  });

  it('renders 0 but no absent value', () => {
    expect(html`${[0, false, null, undefined]}`.markup).toBe('0');
  });
});
