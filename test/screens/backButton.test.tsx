import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { advanceTime, pressButtons, renderApp } from './renderApp';

const CLOSE_TIME_MS = 500;

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(CLOSE_TIME_MS);
}

describeOnAndroid("Android's back button", () => {
  test('closes a sheet and keeps its screen', async () => {
    await renderApp('/');
    await pressButtons('New session', 'Start session', 'Deck');
    await pressBackButton();
    expect(screen.queryByText('Deck Visualizer')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Card Logger' })).toBeOnTheScreen();
  });

  test('cancels a dialog and keeps its screen', async () => {
    await renderApp('/settings');
    await pressButtons('Reset all data');
    await pressBackButton();
    expect(screen.queryByText('Reset all data?')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('leaves a screen that has no sheet open', async () => {
    await renderApp('/');
    await pressButtons('New session', 'Start session');
    await pressBackButton();
    expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await renderApp('/');
    await pressButtons('Rule Presets', 'Add preset');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Unsaved');
    await pressBackButton();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
