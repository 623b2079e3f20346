import { html } from '../core';

describe('html', () => {
  it('escapes a text value', () => {
    expect(html`<p>${'<b>A & "B"</b>'}</p>`.markup).toBe(
      '<p>&lt;b&gt;A &amp; &quot;B&quot;&lt;/b&gt;</p>'
    );
  });

  it('does not escape a nested template twice', () => {
    expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&amp;</b></p>');
  });

  it('escapes each item of an array', () => {
    expect(html`${['<', ['>']]}`.markup).toBe('&lt;&gt;');
  });

  it('renders zero but omits null, undefined and false', () => {
    expect(html`${[null, undefined, false, 0]}`.markup).toBe('0');
  });
});
