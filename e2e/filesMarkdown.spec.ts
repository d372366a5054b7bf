/** The shared Markdown renderer, in the built document page without the app around it. */
import { expect, type Page, test } from '@playwright/test';

import { CHART_PNG } from '../src/demo/files/chartImage';
import { HTML } from '../src/generated/webviews/document';
import type { PreviewContent } from '../src/screens/files/pages/pageMessages';

const BRIDGE_SCRIPT = '<script>ReactNativeWebView = { postMessage() {} };</script>';

async function showContent(page: Page, content: PreviewContent) {
  await page.setContent(HTML.replace('<head>', `<head>${BRIDGE_SCRIPT}`));
  const data = JSON.stringify({ kind: 'message', message: { ...content, bottomInset: 0 } });
  await page.evaluate(text => dispatchEvent(new MessageEvent('message', { data: text })), data);
}

const showMarkdown = (page: Page, text: string) => showContent(page, { type: 'markdown', text });

const FORMULA_CASES: [name: string, source: string, expectedTex: string[]][] = [
  ['all four forms in one line', 'a $w$, $$x$$, \\(y\\) and \\[z\\].', ['w', 'x', 'y', 'z']],
  ['display math that starts a sentence', '$$x$$ is one.\n\nSo is $y$.', ['x', 'y']],
  ['emphasis characters', '$a_1 * b_2 * \\{c\\}$', ['a_1 * b_2 * \\{c\\}']],
  ['bars in a table', '| a |\n| - |\n| $|x|$ |', ['|x|']],
  ['lines that look like a list and a heading', 'So $$\na\n- b\n=\nc\n$$', ['a - b = c']],
  ['a block quote', '> $$\n> x\n> $$', ['x']],
  ['CRLF line endings', '$$\r\nx\r\n$$\r\n', ['x']],
  ['a math code block', '```math\nx\n```', ['x']],
  ['a bare environment', '\\begin{matrix}x\\end{matrix}', ['\\begin{matrix}x\\end{matrix}']],
  ['a price before a formula', 'It costs $5 ($x$ in euros).', ['x']],
];

for (const [name, source, expectedTex] of FORMULA_CASES) {
  test(`math is typeset with ${name}`, async ({ page }) => {
    await showMarkdown(page, source);

    await expect(page.locator('.katex annotation')).toHaveText(expectedTex);
  });
}

const LITERAL_CASES: [source: string, expectedText: string][] = [
  ['From $5 to $10, or $5-$10.', 'From $5 to $10, or $5-$10.'],
  ['Open $HOME/$USER', 'Open $HOME/$USER'],
  ['$5 for `a$` and `$x$`', '$5 for a$ and $x$'],
  ['```sh\necho $a$b \\(c\\)\n```', 'echo $a$b \\(c\\)'],
  ['    $x$', '$x$'],
  ['\\$x\\$', '$x$'],
  ['Invalid: $\\frac{a_1}{$', 'Invalid: $\\frac{a_1}{$'],
];

for (const [source, expectedText] of LITERAL_CASES) {
  test(`${JSON.stringify(source)} stays text`, async ({ page }) => {
    await showMarkdown(page, source);

    await expect(page.getByRole('main')).toHaveText(expectedText);
  });
}

test('a wide formula scrolls without widening the page', async ({ page }) => {
  await showMarkdown(page, `$$${'x + '.repeat(80)}x$$ and $${'y + '.repeat(80)}y$`);

  const scrollOffsets = await page.locator('.formula, html').evaluateAll(elements =>
    elements.map(element => {
      element.scrollLeft = 100;
      return element.scrollLeft;
    }),
  );

  expect(scrollOffsets).toEqual([0, 100, 100]);
});

test('tables, task lists and code are rendered, also after a BOM and front matter', async ({
  page,
}) => {
  const lines = [
    '\ufeff---',
    'title: A',
    '---',
    '| a |',
    '| -: |',
    '| 1 |',
    '',
    '- [x] done',
    '',
    '```js',
    'return',
    '```',
  ];

  await showMarkdown(page, lines.join('\r\n'));

  await expect(page.locator('pre').first()).toHaveText('title: A');
  await expect(page.getByRole('cell', { name: '1' })).toHaveAttribute('align', 'right');
  await expect(page.getByRole('checkbox')).toBeChecked();
  await expect(page.locator('.token.keyword')).toHaveText('return');
});

test('a link to a heading scrolls to it', async ({ page }) => {
  await showMarkdown(page, `[Go](#café--bar)\n\n${'text\n\n'.repeat(100)}## Café & bar`);

  await page.getByRole('link').click();

  await expect(page.getByRole('heading')).toBeInViewport();
});

function createActiveHtml(baseUrl: string | undefined): string {
  return `<p>Kept</p><script>document.title = 'ran'</script>
<img src="${baseUrl}/a.png" srcset="${baseUrl}/b.png" onerror="document.title = 'ran'">
<iframe src="${baseUrl}"></iframe><style>p { display: none }</style><a href="javascript:void 0">Link</a>`;
}

const CONTENT_FACTORIES: Record<string, (html: string) => PreviewContent> = {
  Markdown: text => ({ type: 'markdown', text }),
  'a notebook': html => {
    const outputs = [{ output_type: 'display_data', data: { 'text/html': html } }];
    const notebook = { cells: [{ cell_type: 'code', source: '', outputs }] };
    return { type: 'notebook', base64: btoa(JSON.stringify(notebook)) };
  },
};

for (const [name, createContent] of Object.entries(CONTENT_FACTORIES)) {
  test(`scripts and remote images in ${name} do nothing`, async ({ page, baseURL }) => {
    const requestedUrls: string[] = [];
    page.on('request', request => requestedUrls.push(request.url()));

    await showContent(page, createContent(createActiveHtml(baseURL)));

    await expect(page.getByText('Kept')).toBeVisible();
    const activeElements = page
      .getByRole('main')
      .locator('script, iframe, [src], [srcset], [onerror], [href]');
    await expect(activeElements).toHaveCount(0);
    expect([await page.title(), requestedUrls]).toEqual(['', []]);
  });
}

test('a notebook saved as lists of lines shows its attachment, PNG and last progress line', async ({
  page,
}) => {
  const image = { 'image/png': `${CHART_PNG}\n` };
  const outputs = [
    { output_type: 'stream', name: 'stderr', text: ['10%\r', '100%\n', '<done>\r\n'] },
    { output_type: 'display_data', data: { ...image, 'text/plain': ['Figure'] } },
  ];
  const cells = [
    {
      cell_type: 'markdown',
      source: ['![Attached](attachment:a.png)'],
      attachments: { 'a.png': image },
    },
    { cell_type: 'code', source: [], outputs },
  ];

  await showContent(page, { type: 'notebook', base64: btoa(JSON.stringify({ cells })) });

  await expect(page.getByAltText('Attached')).toHaveJSProperty('naturalWidth', 960);
  await expect(page.getByAltText('Figure')).toHaveJSProperty('naturalWidth', 960);
  await expect(page.locator('.stderr')).toHaveText('100% <done>');
});
