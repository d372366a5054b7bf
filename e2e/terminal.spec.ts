import { readFileSync } from 'node:fs';

import { test as base, expect } from './support/fixtures';
import { captureScreen, readPaneWidth, TerminalDriver } from './support/TerminalDriver';

const test = base.extend<{ terminal: TerminalDriver }>({
  async terminal({ app, host, project }, provide) {
    await app.openBoard(host, project.name);
    await provide(await TerminalDriver.open(app));
  },
});

test('acceptance 7: only ⌨ raises the keyboard, and Ctrl then C interrupts', async ({
  app,
  terminal,
}) => {
  await terminal.runCommand("clear; bash -c \"trap 'echo got-SIG''INT' INT; echo ready; read\"");

  await terminal.selectWord('ready');
  await expect(app.page.locator('input:focus, iframe:focus')).toHaveCount(0);
  await terminal.tapKeys('Show keyboard');
  await expect(terminal.field).toBeFocused();
  await terminal.tapKeys('Ctrl', 'C');

  await expect(terminal.rows).toContainText('^Cgot-SIGINT');
  await expect(terminal.field).toBeFocused();
});

test('acceptance 8: × asks first; Cancel keeps the tab and confirming removes it', async ({
  app,
  client,
  project,
  terminal,
}) => {
  const card = await client.applyAction(await client.createCard(project.id, 'Be slow'), 'approve');
  const tab = app.page.getByRole('tab', { name: 'scripted-1, Working' });
  await tab.tap();
  await expect(terminal.rows).toContainText('Still working');

  await terminal.tapKeys('Close scripted-1');
  await expect(app.getText('Close this tab? The process will end.')).toBeVisible();
  await terminal.tapKeys('Cancel');
  await expect(tab).toBeVisible();
  await terminal.tapKeys('Close scripted-1', 'Close tab');

  await expect(app.page.getByRole('tab')).toHaveText(['Main']);
  expect((await client.getCard(card.id)).blockedReason).toContain('You closed the terminal tab');
});

test('vim survives a reconnect with the screen that tmux reports', async ({
  app,
  host,
  project,
  terminal,
}) => {
  const lines = Array.from(
    { length: 200 },
    (_, index) => `${index} 한글 ${'wide '.repeat(index % 14)}`,
  );
  project.writeFile('notes.txt', lines.join('\n'));
  await terminal.runCommand('vim -u NONE -N -c "set number ruler laststatus=2" notes.txt');
  await expect(terminal.rows).toContainText('1,1');

  await host.stop('SIGKILL');
  await expect(app.getButton('Enter')).toBeDisabled();
  await expect(app.getText(/^Typing is off/)).toBeVisible();
  await host.runTmux('send-keys', '-t', `=main-${project.id}:`, '120G');
  await host.start();
  await expect(terminal.rows).toContainText('120,1', { timeout: 45_000 });
  await terminal.tapKeys('Arrow down');

  await expect(terminal.rows).toContainText('121,1');
  await expect(async () => {
    expect(await terminal.readScreen()).toBe(await captureScreen(host, project.id));
  }).toPass();
});

test('a reopened tab has its last 5,000 lines once, with wrapped lines whole', async ({
  app,
  terminal,
}) => {
  const suffix = 'x'.repeat(60);
  await terminal.runCommand(`seq 9000; seq -f %g${suffix} 9001 9100; echo end; cat`);
  await expect(terminal.rows).toContainText(`9100${suffix}end`);
  await app.tap('Back');
  await app.selectTab('Terminal');

  await terminal.selectWord('end');
  await terminal.tapKeys('Select all');
  await expect(terminal.page.locator('.xterm-selection > div').first()).toHaveCSS('top', '0px');
  await terminal.tapKeys('Copy');

  await expect(app.getText('Copied')).toBeVisible();
  const lines = (await app.page.evaluate(() => navigator.clipboard.readText())).split('\n');
  // The 100 wrapped lines take two rows each.
  const numbers = Array.from({ length: 4900 }, (_, index) => 4201 + index);
  const expectedLines = numbers.map(number => `${number}${number > 9000 ? suffix : ''}`);
  expect(lines.slice(-4901)).toEqual([...expectedLines, 'end']);
});

test('holding and dragging selects text to copy', async ({ app, terminal }) => {
  await terminal.runCommand("clear; printf 'first line\\nsecond line\\nthird line\\n'");
  const start = await terminal.locateRow('first line');
  const end = await terminal.locateRow('second line', 'end');

  await terminal.startTouch(start);
  await expect(terminal.page.locator('.xterm-selection > div').first()).toBeVisible();
  await terminal.dragTouch(start, end);
  await terminal.tapKeys('Copy');

  const readClipboard = () => app.page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).toBe('first line\nsecond line');
});

test('swiping scrolls the history', async ({ app, terminal }) => {
  await terminal.runCommand('seq -f line%g. 900');
  await expect(terminal.rows).toContainText('line900.');

  await terminal.swipe('down');

  await expect(terminal.rows).not.toContainText('line900.');
  await expect(app.getButton('Latest output')).toBeVisible();
  await expect(terminal.field).not.toBeFocused();
});

for (const program of ['less', 'less -X', 'vim -u NONE -N -c "set mouse=a" -']) {
  test(`swiping scrolls ${program}`, async ({ terminal }) => {
    await terminal.runCommand(`seq -f row%g. 900 | ${program}`);
    await expect(terminal.rows).toContainText('row1.');

    await terminal.swipe('up');

    await expect(terminal.rows).not.toContainText('row1.');
    await expect(terminal.rows).toContainText(/row\d+\./);
  });
}

test('composed text is sent once, and queries in the output are answered once', async ({
  app,
  project,
  terminal,
}) => {
  await terminal.runCommand(
    `stty raw -echo; printf '\\e[5n\\e[?1h'; echo recording$((6*7)); cat > input`,
  );
  await expect(terminal.rows).toContainText('recording42');
  await terminal.openKeyboard();

  await terminal.composeText('ㅎ', '하', '한');
  await app.page.keyboard.type(' ');
  await terminal.composeText('ね', 'ねこ', '猫');
  await app.page.keyboard.insertText('🐈');
  await terminal.tapKeys('Arrow up', 'Shift-Tab');

  const readInput = () => readFileSync(`${project.directory}/input`, 'utf8');
  await expect.poll(readInput).toBe('\x1b[0n한 猫🐈\x1bOA\x1b[Z');
});

test('a multi-line paste runs nothing until Enter', async ({ app, terminal }) => {
  await terminal.runCommand('clear; echo ready');
  await expect(terminal.rows).toHaveText(/^ready.*[$#]/);
  await app.page.evaluate(() => navigator.clipboard.writeText('echo a$((1+1))\necho b$((2+2))\n'));

  await terminal.tapKeys('Paste');
  await expect(terminal.rows).toContainText('echo b$((2+2))');
  await expect(terminal.rows).not.toContainText('a2');
  await terminal.tapKeys('Enter');

  await expect(terminal.rows).toContainText(/a2\s*b4/);
});

test('output cannot write the clipboard, open a link or print a title', async ({
  app,
  terminal,
}) => {
  await app.page.evaluate(() => navigator.clipboard.writeText('unchanged'));
  const sequences = '\\e]52;c;aGk=\\a\\ektitle\\e\\\\\\e]8;;http://127.0.0.1/\\alink\\e]8;;\\a\\n';

  await terminal.runCommand(`clear; printf '${sequences}'`);
  await terminal.selectWord('link');

  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe('unchanged');
  expect(app.page.context().pages()).toHaveLength(1);
});

test('the pane follows the font size and rotation, and is released on leaving', async ({
  app,
  host,
  project,
  terminal,
}) => {
  const readWidth = () => readPaneWidth(host, project.id);
  const initialWidth = await readWidth();

  await terminal.tapKeys('Terminal options', 'Larger text');
  await expect.poll(readWidth).toBeLessThan(initialWidth);
  await app.page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(readWidth).toBeGreaterThan(initialWidth);
  await app.tap('Back');

  await expect.poll(readWidth).toBe(120);
});

for (const signal of ['SIGKILL', 'SIGSTOP'] as const) {
  test(`a host that gets ${signal} does not stall the program`, async ({
    host,
    project,
    terminal,
  }) => {
    const printLines = 'until [ -e stop ]; do seq 300; sleep 0.01; done; seq 900000';
    await terminal.runCommand(`${printLines}; echo finished$((6*7))`);
    await expect(terminal.rows).toContainText('299');

    process.kill(host.processId!, signal);
    project.writeFile('stop', '');

    await expect
      .poll(() => captureScreen(host, project.id))
      .toContain('finished42')
      .finally(() => host.stop('SIGKILL'));
  });
}
