import { describe, expect, it } from 'vitest';

import { getBodyText } from '../parsing/body-text';
import { convertHtml } from '../parsing/convert-html';
import { convertPlainText } from '../parsing/convert-plain-text';

const convertMarkup = (html: string) => convertHtml(html, new Set());
const listSpans = (html: string) =>
  convertMarkup(html).blocks.flatMap((block) => ('spans' in block ? block.spans : []));

describe('convertHtml', () => {
  it.each([
    ['white space', '<p>\n  One \n <b>two</b>, three&nbsp;four</p>', 'One two, three\u00A0four'],
    ['Gmail lines', '<div>One</div><div>Two<br></div><div><br></div><div>Three</div>', 'One\nTwo\n\nThree'],
    [
      'Outlook lines',
      '<p class=MsoNormal>One</p><p class=MsoNormal>Two</p><p class=MsoNormal><o:p>&nbsp;</o:p></p><p class=MsoNormal>Three</p>',
      'One\nTwo\n\nThree',
    ],
    ['a numbered list', '<ol start="3"><li><p>One</p><li>Two</ol>', '3. One\n\n4. Two'],
    ['preformatted text', '<pre>a\n  b</pre>', 'a\n  b'],
    ['scripts and styles', '<style>p{}</style><script>alert(1)</script><iframe>x</iframe>One', 'One'],
    ['hidden preview text', '<div style="DISPLAY: none !important">Preview</div>One', 'One'],
    ['a layout table', '<table><tr><td>One</td><td>Two</td></tr></table>', 'One\n\nTwo'],
    [
      'a data table with a spacer column and a colspan',
      '<table><tr><td>A<td><td>2<td>€4<tr><td colspan=3>Total<td>€4</table>',
      'A\t2\t€4\nTotal\t\t€4',
    ],
  ])('converts %s', (_title, html, expected) => {
    expect(getBodyText(convertMarkup(html))).toBe(expected);
  });

  it('keeps the format and address of a link', () => {
    expect(listSpans('<a href="https://a.example" onclick="run()"><b>Pay</b></a>')).toEqual([
      { text: 'Pay', isBold: true, url: 'https://a.example/' },
    ]);
  });

  it.each([
    'javascript:alert(1)',
    ' JaVa\tScript:alert(1)',
    'data:text/html,x',
    'paraph://sso',
    '/relative',
    'https://a.example@b.example',
  ])('drops the address %j', (address) => {
    expect(listSpans(`<a href="${address}">Pay</a>`)).toEqual([{ text: 'Pay' }]);
  });

  it('drops a remote image and reports it', () => {
    expect(convertMarkup('<img src="https://a.example/logo.png">')).toEqual({
      blocks: [],
      hasBlockedImages: true,
      isTruncated: false,
    });
  });

  it('counts nested quotes', () => {
    const { blocks } = convertMarkup('One<blockquote>Two<blockquote>Three</blockquote></blockquote>');

    expect(blocks.map(({ quoteDepth }) => quoteDepth)).toEqual([0, 1, 2]);
  });

  it.each([
    ['nesting', `${'<table><tr><td>'.repeat(3000)}One`],
    ['text', 'word '.repeat(30_000)],
    ['dividers', '<hr>'.repeat(3000)],
  ])('truncates excessive %s', (_title, html) => {
    expect(convertMarkup(html).isTruncated).toBe(true);
  });
});

describe('convertPlainText', () => {
  it('keeps lines, paragraphs and quotes', () => {
    expect(getBodyText(convertPlainText('One\r\n  Two\n\n\n\nThree\n>> Four'))).toBe('One\n  Two\n\nThree\n\n> > Four');
  });

  it('links a web address but not a file name', () => {
    expect(convertPlainText('Get report.zip at https://a.example/1.').blocks).toMatchObject([
      { spans: [{ text: 'Get report.zip at ' }, { url: 'https://a.example/1' }, { text: '.' }] },
    ]);
  });
});
