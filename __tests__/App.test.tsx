/** Jest runs this file twice: as iOS and as Android. */
import { screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { renderApp } from '../dev/testing/renderApp';
import { navigationRef } from '../src/navigation/routes';

type Step = string | RegExp | { tab: string };

const DEMO = ['Try the demo'];
const BOARD = [...DEMO, /^billing-api,/];
const GIT = [...BOARD, { tab: 'Git' }];
const FILES = [...BOARD, { tab: 'Files' }];
const COMMIT = [...GIT, { tab: 'History' }, /Fix rounding/];

/** Each row has a route, the taps that lead to it, and text that it then shows. */
const SCREENS: [string, Step[], RegExp][] = [
  ['Welcome', [], /Follow and steer/],
  ['Pairing', ['Pair a computer'], /Scan the QR code/],
  ['Projects', DEMO, /Needs you/],
  ['Settings', [...DEMO, 'Settings'], /A sample computer/],
  ['NotificationSettings', [...DEMO, 'Settings', /^Notifications/], /Blocked cards/],
  ['Project', BOARD, /Fix rounding in credit notes/],
  ['Project', [...BOARD, 'Ask the steward'], /^Steward$/],
  ['Project', GIT, /delivery\.py/],
  ['Project', [...GIT, { tab: 'Diff' }], /tage hunk/],
  ['Project', [...GIT, { tab: 'History' }], /Validate currency codes/],
  ['Project', FILES, /README\.md/],
  ['Project', [...BOARD, { tab: 'Terminal' }], /^Esc$/],
  ['CardDetail', [...BOARD, /^Upgrade the payments/], /4 failed/],
  ['CardDiff', [...BOARD, /^Fix rounding/, /^rounding\.py/], /ROUND_HALF_EVEN/],
  ['NewProposal', [...BOARD, 'New proposal'], /Add to board/],
  ['ClosedCards', [...BOARD, 'Rejected and cancelled'], /Rewrite the PDF renderer/],
  ['CommitDetail', COMMIT, /credit_notes\.py/],
  ['CommitDiff', [...COMMIT, /^rounding\.py/], /ROUND_HALF_EVEN/],
  ['FileHistory', [...COMMIT, /^rounding\.py/, 'Diff options', /^File history/], /Fix rounding/],
  ['FileViewer', [...FILES, /^README\.md/], /README\.md/],
];

async function followSteps(steps: Step[]) {
  const { tap } = await renderApp();
  for (const step of steps) {
    await (typeof step === 'object' && 'tab' in step ? tap(step.tab, 'tab') : tap(step));
  }
}

// Jest's default window is as wide as a tablet.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

test.each(SCREENS)('screen %#, in route %s, renders', async (routeName, steps, expectedText) => {
  await followSteps(steps);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
});

test('the table above names every route', async () => {
  await followSteps(DEMO);
  await screen.findByText('Needs you');

  const testedNames = SCREENS.map(([routeName]) => routeName);

  expect(testedNames).toEqual(expect.arrayContaining(navigationRef.getRootState().routeNames));
});

test('React Native resolves the modules of the configured platform', () => {
  expect(Platform.OS).toBe(globalThis.EXPECTED_PLATFORM);
});
