import { TerminalDriver } from '../../e2e/support/TerminalDriver';
import { expect, test } from './capture';

test('terminal in the demo', async ({ app, capture }) => {
  await app.openDemoBoard();
  const terminal = await TerminalDriver.open(app);
  await capture('terminal-main');
  await app.selectTab(/^claude-1/);
  await expect(terminal.rows).toContainText('Run this command?');
  await capture('terminal-agent');
  await terminal.selectWord('Run this command?');
  await terminal.tapKeys('Ctrl');
  await capture('terminal-selection');
  await app.tap('Close claude-1');
  await capture('terminal-confirmation');
  await app.tap('Cancel');
  await app.tap('Close Main');
  await app.tap('Close tab');
  await app.tap('Back');
  await app.selectTab('Terminal');
  await capture('terminal-closed');
});

test('terminal with a host', async ({ app, host, project, capture }) => {
  await app.openBoard(host, project.name);
  const terminal = await TerminalDriver.open(app);
  await terminal.runCommand('vim -u NONE -c "syntax on | set number laststatus=2" README.md');
  await expect(terminal.rows).toContainText('# billing-api');
  await terminal.openKeyboard();
  await terminal.composeText('한', '한글');
  await capture('terminal-vim');
  await terminal.field.blur();
  const { width, height } = app.page.viewportSize()!;
  await app.page.setViewportSize({ width: height, height: width });
  await capture('terminal-rotated');
  await app.page.setViewportSize({ width, height });
  await host.runTmux('resize-window', '-t', `=main-${project.id}:`, '-x', '100', '-y', '30');
  await capture('terminal-other-size');
  await host.stop();
  await expect(app.getText(/^Offline/)).toBeVisible();
  await capture('terminal-offline');
});
