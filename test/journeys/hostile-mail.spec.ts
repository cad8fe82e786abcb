import { startHttpListener } from '../../dev/stand-ins/listen';
import { test as base, expect } from './support/fixtures';
import { getMessageRow } from './support/steps';

const test = base.extend({
  /** A loopback server that records every request that mail causes. */
  tracker: async ({ page: _page }, provide) => {
    const paths = [];
    const listener = await startHttpListener((request, response) => {
      paths.push(request.url);
      response.writeHead(204).end();
    });
    await provide({ url: listener.url, paths });
    await listener.stop();
  },
});

function createScript(url: string): string {
  return `top.localStorage.hasMailRun=1;fetch('${url}/script')`;
}

function createHostileHtml(url: string): string {
  const script = createScript(url);
  return `
    <base href="${url}/"><meta http-equiv="refresh" content="0;url=${url}/refresh">
    <link rel="stylesheet" href="${url}/sheet"><link rel="prefetch" href="${url}/prefetch">
    <style>
      @import url(${url}/import);
      @font-face { font-family: remote; src: url(${url}/font) }
      p { font-family: remote; background: u\\72l(${url}/escaped) }
    </style>
    <script>${script}</script><script src="${url}/external-script"></script>
    <img src="${url}/image" onerror="${script}" onload="${script}">
    <svg onload="${script}" height="1"><image href="${url}/svg-image"/></svg>
    <iframe height="1" src="${url}/frame"></iframe><object height="1" data="${url}/object"></object>
    <video height="1" poster="${url}/poster" src="${url}/video"></video>
    <div style="position:fixed;inset:-9999px;z-index:9999;background:red">Overlay</div>
    <form action="${url}/form" style="position:relative;z-index:10000">
      <button onclick="${script}">Confirm</button>
    </form>
    <p>End of mail</p>`;
}

async function openMessage(page, linkMailbox, fields) {
  await linkMailbox({ messages: [{ subject: 'Urgent notice', ...fields }] });
  await page.goto('inbox');
  await getMessageRow(page, 'Urgent notice').click();
  return page.getByTitle('Email content').contentFrame();
}

/** The click on the app's own button fails where the mail covers it. */
async function expectHarmlessMail(page, frame, tracker) {
  await frame.getByText('Confirm').click();
  await expect(frame.getByText('End of mail')).toBeAttached();
  await page.getByRole('button', { name: 'Make to-do' }).filter({ visible: true }).click();
  expect(await page.evaluate('localStorage.hasMailRun')).toBeUndefined();
  expect(tracker.paths).toEqual([]);
}

test('hostile mail runs nothing, requests nothing and cannot cover the app', async ({
  page,
  linkMailbox,
  tracker,
}) => {
  const frame = await openMessage(page, linkMailbox, { html: createHostileHtml(tracker.url) });
  await expectHarmlessMail(page, frame, tracker);

  await page.getByRole('button', { name: 'Show', exact: true }).click();
  await expect.poll(() => tracker.paths).toEqual(['/image']);
});

test('the frame alone contains hostile mail that the sanitizer let through', async ({
  page,
  linkMailbox,
  tracker,
  browserErrors,
}) => {
  browserErrors.allow(/Content Security Policy|sandbox/i);
  await page.route(/\/messages\/[\da-f-]{36}(\?|$)/, async (route) => {
    const message = await (await route.fetch()).json();
    await route.fulfill({ json: { ...message, html: createHostileHtml(tracker.url) } });
  });
  const frame = await openMessage(page, linkMailbox, { html: '<p>Replaced</p>' });
  await expectHarmlessMail(page, frame, tracker);
});

test('HTML and SVG attachments are saved under a plain name, and never run', async ({
  page,
  context,
  linkMailbox,
  tracker,
}) => {
  const script = `<script>${createScript(tracker.url)}</script>`;
  const attachments = [
    { filename: '../../page.html', content: script },
    {
      filename: 'logo.png',
      contentType: 'image/svg+xml',
      content: `<svg xmlns="http://www.w3.org/2000/svg">${script}</svg>`,
    },
  ];
  await openMessage(page, linkMailbox, { attachments });
  for (const fileName of ['page.html', 'logo.png']) {
    const downloadStarted = page.waitForEvent('download');
    await page.getByRole('button', { name: `Open ${fileName}` }).click();
    expect((await downloadStarted).suggestedFilename()).toBe(fileName);
  }
  expect(context.pages()).toHaveLength(1);
  expect(tracker.paths).toEqual([]);
});
