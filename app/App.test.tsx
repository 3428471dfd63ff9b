import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, BackHandler, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showToast } from '@/stores/toast';
import { openLink } from '@/test/deviceEvents';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

describe('a link', () => {
  it.each(['https://app.example.org/tasks', 'ranzen://tasks'])('%s navigates the running app', async (url) => {
    await renderApp(createTestDevice());

    await openLink(url);

    expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
  });

  it("is ignored if it is Facebook's redirect", async () => {
    await renderApp(createTestDevice({ isSignedIn: false }));

    await openLink('fb123://authorize#access_token=token-1');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('leads a signed-out user to Sign-in from a cold start', async () => {
    await renderApp(createTestDevice({ isSignedIn: false }), '/tasks');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe("the system's back action", () => {
  const pressSystemBack = () => actAndSettle(addBackListener.mock.lastCall[1]);

  it('leads to the Overview from a screen that a link started the app on', async () => {
    await renderApp(createTestDevice(), '/recently-deleted');

    await pressSystemBack();

    expect(screen.getByRole('tab', { name: 'Overview' })).toBeSelected();
  });

  it('asks before discarding typed text', async () => {
    await renderApp(createTestDevice());
    await pressButton('Add homework');
    await fillField('Title', 'p. 42');

    await pressSystemBack();

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('closes a sheet', async () => {
    await renderApp(createTestDevice());
    await pressButton(/^Switch class/);
    const handlerName = Platform.OS === 'android' ? 'onRequestClose' : 'onAccessibilityEscape';
    const sheet = listAncestors(screen.getByRole('button', { name: 'Close' })).find(({ props }) => props[handlerName]);

    await actAndSettle(sheet.props[handlerName]);

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});

it('passes the chosen color scheme to the system', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp(createTestDevice(), '/settings/appearance');

  await pressControl('radio', 'Dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('makes room for the keyboard only once in a form', async () => {
  await renderApp(createTestDevice());
  await pressButton('Add homework');

  // The library's Jest mock renders its views as plain ones that keep their props.
  const keyboardViews = listAncestors(screen.getByLabelText('Title')).filter(
    ({ props }) => ('behavior' in props || 'bottomOffset' in props) && props.enabled !== false,
  );

  expect(keyboardViews).toHaveLength(1);
});

it('counts a banner above the chat when it makes room for the keyboard', async () => {
  await renderApp(createTestDevice(), '/chat');
  const ancestors = listAncestors(await screen.findByRole('button', { name: 'Send' }));
  const stackScreenIndex = ancestors.findLastIndex(({ type }) => type === 'RNSScreen');
  const contentView = ancestors.slice(0, stackScreenIndex).findLast(({ props }) => props.onLayout);

  await actAndSettle(() => contentView.props.onLayout({ nativeEvent: { layout: { y: 110 } } }));

  expect(ancestors.find(({ props }) => 'behavior' in props)).toHaveProp('keyboardVerticalOffset', 110);
});

describe('the safe area', () => {
  const getDefaultInsets = useSafeAreaInsets.getMockImplementation();
  const sumPadding = (element, side) =>
    listAncestors(element).reduce((sum, { props }) => sum + (StyleSheet.flatten(props.style)?.[side] ?? 0), 0);

  beforeEach(() => useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 }));
  afterEach(() => useSafeAreaInsets.mockImplementation(getDefaultInsets));

  it.each([
    ["a form's heading", 'Add homework', 'heading', 'New homework', 'paddingTop', 59],
    ["a form's action bar", 'Add homework', 'button', 'Save', 'paddingBottom', 34],
    ['a sheet', /^Switch class/, 'button', 'Close', 'paddingBottom', 34],
  ])('contains %s', async (_description, buttonName, role, name, side, inset) => {
    await renderApp(createTestDevice());

    await pressButton(buttonName);

    expect(sumPadding(screen.getByRole(role, { name }), side)).toBeGreaterThanOrEqual(inset);
  });
});

describe('the screen reader', () => {
  beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

  it('announces the offline banner', async () => {
    const device = createTestDevice();
    await renderApp(device);

    await actAndSettle(() => device.server.setReachable(false));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/^Offline/));
  });

  it('announces a toast', async () => {
    await renderApp(createTestDevice());

    await actAndSettle(() => showToast({ message: 'Copied' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
  });

  it("announces a field's error", async () => {
    await renderApp(createTestDevice());
    await pressButton('Add homework');

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title.');
  });
});
