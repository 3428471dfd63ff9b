import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/app/App';
import { useDialogStore } from '@/stores/dialog';
import { hideToast } from '@/stores/toast';
import type { TestDevice } from './testDevice';
import { flushPromises } from './testSyncClient';

/** Runs `action`, then lets the requests and storage writes that it started finish. */
export function actAndSettle(action: () => unknown = () => {}): Promise<void> {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

/** Starts the whole app on `device`, as if a link to `path` had opened it. */
export async function renderApp(device: TestDevice, path?: string): Promise<void> {
  hideToast();
  useDialogStore.setState({ dialog: undefined });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path === undefined ? null : device.services.appUrl + path);
  await render(<App services={device.services} />);
  await actAndSettle();
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await actAndSettle();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
