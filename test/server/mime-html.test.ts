import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseBody } from '../../server/src/mime/message-body';
import { buildMessage } from '../support/mail-servers/build-message';

const REMOTE_URL = 'https://remote.example/a.png';
const FOLD_START = '<details class="quoted-text"><summary></summary>';

async function parseHtml(html, { showRemoteImages = false, ...fields } = {}) {
  const source = await buildMessage({
    html: { content: html, contentTransferEncoding: 'base64' },
    ...fields,
  });
  return parseBody(source, { showRemoteImages });
}

const IMAGE_REFERENCES = [
  `<img src="${REMOTE_URL}">`,
  `<IMAGE SRC=" //remote.example/a.png">`,
  `<img srcset="${REMOTE_URL} 1x,${REMOTE_URL} 2x">`,
  `<body background="${REMOTE_URL}">`,
  `<table><tr><td background="${REMOTE_URL}"></td></tr></table>`,
  `<p style="background: red URL(${REMOTE_URL})">`,
  `<p style="list-style-image: url('\\68ttps://remote.example/a.png')">`,
  `<p style="--image: url(${REMOTE_URL}); background: var(--image)">`,
  `<style>@media (max-width: 600px) { p::before { content: url("${REMOTE_URL}") } }</style>`,
];

const OTHER_REMOTE_REFERENCES = [
  `<link rel="stylesheet" href="${REMOTE_URL}">`,
  `<base href="${REMOTE_URL}">`,
  `<meta http-equiv="refresh" content="0; url=${REMOTE_URL}">`,
  `<video poster="${REMOTE_URL}"><source src="${REMOTE_URL}"></video>`,
  `<input type="image" src="${REMOTE_URL}">`,
  `<object data="${REMOTE_URL}"></object><embed src="${REMOTE_URL}">`,
  `<a ping="${REMOTE_URL}">`,
  `<svg><image href="${REMOTE_URL}"/></svg>`,
  `<style>@import "${REMOTE_URL}";</style>`,
  `<style>@\\69mport url(${REMOTE_URL});</style>`,
  `<style>@font-face { font-family: a; src: url(${REMOTE_URL}) }</style>`,
  `<style media="all{} @import '${REMOTE_URL}';"></style>`,
  `<p style="background: u\\72l(${REMOTE_URL})">`,
  `<p style="background: u\\72l('${REMOTE_URL}')">`,
  `<p style="background: -webkit-image-set('${REMOTE_URL}' 1x)">`,
];

const ACTIVE_CONTENT = [
  '<script>alert(1)</script>',
  '<img src="x" onerror="alert(1)">',
  '<a href=" java&#9;script:alert(1)">',
  '<a href="data:text/html,alert(1)">',
  '<iframe srcdoc="alert(1)"></iframe>',
  '<form action="alert(1)"><button formaction="alert(1)"></button></form>',
  '<svg onload="alert(1)"><script>alert(1)</script></svg>',
  '<img src="data:image/svg+xml;base64,alert">',
  '<p style="width: expression(alert(1))">',
];

describe('remote content', () => {
  test.each(IMAGE_REFERENCES)('blocks and counts %s', async (html) => {
    const body = await parseHtml(html);
    expect(body.html).not.toContain('remote.example');
    expect(body.blockedImages).toBe(1);
  });

  test.each(IMAGE_REFERENCES)('shows %s on request', async (html) => {
    const body = await parseHtml(html, { showRemoteImages: true });
    expect(body.html).toContain(REMOTE_URL);
    expect(body.blockedImages).toBe(0);
  });

  test.each(OTHER_REMOTE_REFERENCES)('never keeps %s', async (html) => {
    expect((await parseHtml(html, { showRemoteImages: true })).html).not.toContain(
      'remote.example',
    );
  });

  test('drops relative URLs, which would resolve against the app', async () => {
    const body = await parseHtml('<a href="/me"><img src="me"></a>', { showRemoteImages: true });
    expect(body.html).toBe('<a><img /></a>');
  });
});

describe('active content', () => {
  test.each(ACTIVE_CONTENT)('removes %s', async (html) => {
    expect((await parseHtml(html)).html).not.toMatch(/alert|<(script|iframe|form|button|svg)/);
  });

  test('lets no CSS string end the style element', async () => {
    const { html } = await parseHtml('<style>p { content: "\\3c/style>\\3cimg src=x>" }</style>');
    expect(html.match(/<\/style|<img/g)).toEqual(['</style']);
  });

  test.each([
    'position: fixed',
    'POSITION: STICKY',
    'position: var(--a)',
    'p\\6fsition: fixed',
    'height: 100vh',
    'min-height: calc(100DVH + 1px)',
    'height: 100v\\68',
    'height: var(--a, 100vmax)',
  ])('drops the declaration %s', async (declaration) => {
    const { html } = await parseHtml(`<p style="${declaration}; color: red">a</p>`);
    expect(html).toBe('<p style="color:red">a</p>');
  });

  test('keeps nothing remote or active in any mix of fragments', async () => {
    const vector = fc.constantFrom(
      ...IMAGE_REFERENCES,
      ...OTHER_REMOTE_REFERENCES,
      ...ACTIVE_CONTENT,
    );
    const syntax = fc.constantFrom(
      ...'< > " \' \\ ( ) { } ; /* */ <!-- --> <![CDATA[ &lt; <style> </style> <svg> <math>'.split(
        ' ',
      ),
      ...'<noscript> </noscript> <textarea> <xmp> <title> <template> <table> <select>'.split(' '),
    );
    const corruptedVector = fc
      .tuple(vector, fc.nat(60), syntax)
      .map(([html, index, inserted]) => html.slice(0, index) + inserted + html.slice(index));
    const fragments = fc.array(fc.oneof(vector, syntax, corruptedVector), { minLength: 1 });
    const property = fc.asyncProperty(fragments, async (generatedFragments) => {
      const { html } = await parseHtml(generatedFragments.join(''));
      const tagsAndStyles = (html.match(/<style>.*<\/style>|<[^>]*>/gs) ?? []).join('');
      expect(tagsAndStyles).not.toMatch(
        /(?:(?:src|srcset|background)="|url\(|@import ?"?)(?:https?:|\/\/)/i,
      );
      expect(tagsAndStyles).not.toMatch(
        /<(?:script|iframe|form|svg|meta|base|link|object|embed)| on\w+="|href="(?:java|data)/i,
      );
    });
    await fc.assert(property, { seed: 20250303, numRuns: 300 });
  });
});

describe('appearance', () => {
  test('keeps style sheets and media queries', async () => {
    const { html } = await parseHtml(
      '<style><!-- td > a { color: #123 } @media screen and (max-width: 600px) { .column { width: 100% !important } } --></style>',
    );
    expect(html).toContain(
      '<style>td>a{color:#123}@media screen and (max-width:600px){.column{width:100%!important}}</style>',
    );
  });

  test('keeps the rules after a malformed declaration', async () => {
    const { html } = await parseHtml(
      '<style>p { *zoom: 1; color red; margin: 0 } b { top: 0 }</style>',
    );
    expect(html).toContain('<style>p{margin:0}b{top:0}</style>');
  });

  test('moves the attributes and rules of body to a wrapper', async () => {
    const { html } = await parseHtml(
      '<style>body { margin: 0 }</style><body bgcolor="102030" text="white" dir="rtl">a</body>',
    );
    expect(html).toBe(
      '<style>.message-body{margin:0}</style><div dir="rtl" class="message-body" style="background-color:#102030;color:white">a</div>',
    );
  });

  test('keeps presentational attributes', async () => {
    const table =
      '<table width="600" cellpadding="0" bgcolor="#eee"><tr><td valign="top" colspan="2" nowrap><font face="Arial" size="2">a</font></td></tr></table>';
    expect((await parseHtml(table)).html).toBe(table);
  });

  test.each([
    ['https://shop.example/a?b=1', 'https://shop.example/a?b=1'],
    ['www.shop.example/a', 'https://www.shop.example/a'],
    ['mailto:jo@mail.example', 'mailto:jo@mail.example'],
    ['tel:+15550100', 'tel:+15550100'],
  ])('opens the link %s outside', async (href, expectedHref) => {
    const { html } = await parseHtml(`<a href="${href}" target="_top" rel="opener">a</a>`);
    expect(html).toBe(`<a href="${expectedHref}" target="_blank" rel="noopener noreferrer">a</a>`);
  });
});

describe('inline pictures', () => {
  const picture = { cid: 'logo@mail.example', filename: 'logo.png', content: Buffer.from('png') };

  test.each([
    '<img src="cid:logo@mail.example">',
    '<img src="CID:Logo%40mail.example">',
    '<p style="background: url(cid:logo@mail.example)">a</p>',
  ])('inlines %s in place of listing it', async (html) => {
    const body = await parseHtml(html, { attachments: [picture] });
    expect(body.html).toContain('data:image/png;base64,cG5n');
    expect(body.attachments).toEqual([]);
  });

  test('lists a picture that the HTML does not refer to', async () => {
    const body = await parseHtml('<p>a</p>', { attachments: [picture] });
    expect(body.attachments).toMatchObject([{ name: 'logo.png', size: 3 }]);
  });

  test('lists an SVG picture in place of inlining it', async () => {
    const attachments = [{ ...picture, filename: 'logo.svg' }];
    const body = await parseHtml('<img src="cid:logo@mail.example">', { attachments });
    expect(body).toMatchObject({ html: '<img />', attachments: [{ name: 'logo.svg' }] });
  });

  test('inlines at most 20 MB, however often a picture is referenced', async () => {
    const attachments = [{ ...picture, content: Buffer.alloc(1024 * 1024) }];
    const { html } = await parseHtml('<img src="cid:logo@mail.example">'.repeat(1000), {
      attachments,
    });
    expect(html.match(/src=/g)).toHaveLength(20);
  });
});

describe('visible text', () => {
  test.each([
    '<p hidden>secret</p>',
    '<div style="DISPLAY: NONE !important"><p style="display: block">secret</p></div>',
    '<p style="visibility: hidden">secret</p>',
    '<p style="opacity: 0">secret</p>',
    '<p style="font-size: 1px"><b>secret</b></p>',
    '<p style="max-height: 0; overflow: hidden">secret</p>',
    '<p style="position: absolute; left: -9999px">secret</p>',
    '<p style="color: transparent">secret</p>',
    '<font color="white">secret</font>',
    '<div style="background: #123"><p style="color: rgb(17, 34, 51)">secret</p></div>',
    '<p class="a note">secret</p><style>b, .note { display: none }</style>',
    '<style>@media screen { #note { font-size: 0 } }</style><p id="note">secret</p>',
    '<title>secret</title><!-- secret -->',
    '\u{e0073}\u{e0065}',
  ])('drops %s', async (hiddenHtml) => {
    expect((await parseHtml(`<p>Hello</p>${hiddenHtml}`)).text).toBe('Hello');
  });

  test.each([
    '<div style="font-size: 0"><p style="font-size: 14px">Hello</p></div>',
    '<style>.row p { font-size: 14px }</style><div class="row" style="font-size: 0"><p>Hello</p></div>',
    '<div style="visibility: hidden"><p style="visibility: visible">Hello</p></div>',
    '<table bgcolor="navy"><tr><td style="color: white">Hello</td></tr></table>',
    `<p style="color: white; background: url(${REMOTE_URL})">Hello</p>`,
    '<style>.button b { background: blue }</style><p class="button"><b style="color: #fff">Hello</b></p>',
    '<style media="print">p { display: none }</style><p>Hello</p>',
    '<html><head><meta charset="utf-8"><p>Hello',
    '<noscript>Hello</noscript>',
  ])('keeps %s', async (html) => {
    expect((await parseHtml(html)).text).toBe('Hello');
  });

  test('ignores a plain alternative that differs from the HTML', async () => {
    expect((await parseHtml('<p>Hello</p>', { text: 'secret' })).text).toBe('Hello');
  });

  test.each([
    ['<h1>A</h1><p>b\n <b>c</b>d<br>e</p>', 'A\n\nb cd\ne'],
    ['<div>a</div><div><br></div><div>b</div>', 'a\n\nb'],
    ['<ul><li>a<li><b>b</b></ul>', '- a\n- b'],
    ['<table><tr><td>a<td>b<tr><td>c</table>', 'a b\nc'],
    ['a<blockquote>b<br>c</blockquote>', 'a\n\n> b\n> c'],
    ['<pre>a\n  b</pre>', 'a\n  b'],
  ])('lays out %j as %j', async (html, expectedText) => {
    expect((await parseHtml(html)).text).toBe(expectedText);
  });
});

describe('quotations', () => {
  const citation = '<blockquote type="cite">Lunch?</blockquote>';

  test.each([
    ['Gmail', '<div class="gmail_quote"><div>Jo wrote:</div><blockquote>Lunch?</blockquote></div>'],
    ['Apple Mail', citation],
    ['Mail on iOS', `<div><br /><blockquote type="cite">Jo wrote:</blockquote></div>${citation}`],
    ['Thunderbird', `<div class="moz-cite-prefix">Jo wrote:</div>${citation}`],
    ['Outlook on the web', '<hr /><div id="divRplyFwdMsg">From: Jo</div><div>Lunch?</div>'],
    [
      'Outlook on Windows',
      '<div><div style="border:none;border-top:solid #E1E1E1 1.0pt">From: Jo</div></div><p>Lunch?</p>',
    ],
  ])('folds the trailing quotation of %s', async (_client, quotation) => {
    const { html } = await parseHtml(`<div><p>Yes.</p>${quotation}</div>`);
    expect(html).toBe(`<div><p>Yes.</p>${FOLD_START}${quotation}</details></div>`);
  });

  test.each([
    ['a reply below the quotation', `<p>Hi</p>${citation}<p>Yes.</p>`],
    ['a reply between quotations', `<p>Hi</p>${citation}<p>Yes.</p>${citation}`],
    [
      'a reply inside the container',
      '<p>Hi</p><div class="gmail_quote"><blockquote>Lunch?</blockquote>Yes.</div>',
    ],
    ['a Gmail forward', '<p>Hi</p><div class="gmail_quote">Lunch?</div>'],
    ['a message that is all quotation', citation],
  ])('does not fold %s', async (_name, html) => {
    expect((await parseHtml(html)).html).toBe(html);
  });

  test('does not fold a forwarded message', async () => {
    const { html } = await parseHtml(`<p>See below.</p>${citation}`, { subject: 'Fwd: Lunch' });
    expect(html).not.toContain(FOLD_START);
  });
});
