import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createProTestServices, createTestServices } from '@/test/support/createTestServices';
import { buildEntitlement, FAKE_OFFERS } from '@/test/support/fakes/fakePurchaseService';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { getUpgradePath, paths } from '@/utils/routes';

const BUY_LABEL = 'Buy Pro · $24.99 a year';

let services;
let purchaseService;

beforeEach(() => {
  services = createTestServices();
  purchaseService = services.purchaseService;
  jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
});

async function renderUpgrade(themeId = undefined) {
  await renderApp(services, getUpgradePath(themeId));
  await advanceTime();
}

describe('the offers', () => {
  test('show the saving of the yearly plan', async () => {
    await renderUpgrade();

    expect(screen.getByText('$2.08 a month · save 47%')).toBeOnTheScreen();
  });

  test('state the price that follows a free trial', async () => {
    const freeTrial = { unit: 'week', count: 2 };
    purchaseService.getOffers.mockResolvedValue([{ ...FAKE_OFFERS[0], freeTrial }]);

    await renderUpgrade();

    expect(screen.getByText(/^2 weeks free, then renews at \$24.99 a year/)).toBeOnTheScreen();
  });

  test('show the free trial of a plan that is not selected', async () => {
    const [yearlyOffer, monthlyOffer] = FAKE_OFFERS;
    const freeTrial = { unit: 'day', count: 3 };
    purchaseService.getOffers.mockResolvedValue([yearlyOffer, { ...monthlyOffer, freeTrial }]);

    await renderUpgrade();

    expect(screen.getByRole('radio', { name: /a month, after 3 days free/ })).not.toBeChecked();
  });

  test('load on Retry after a failure', async () => {
    purchaseService.getOffers.mockRejectedValueOnce(new Error('Store unavailable'));
    await renderUpgrade();

    await pressButton('Retry');

    expect(screen.getByLabelText(BUY_LABEL)).toBeEnabled();
  });

  test('count as failed when the store has none', async () => {
    purchaseService.getOffers.mockResolvedValue([]);

    await renderUpgrade();

    expect(screen.getByText('Prices didn’t load')).toBeOnTheScreen();
  });

  test('load on reconnection', async () => {
    services.deviceStatus.setState({ isOnline: false });
    await renderUpgrade();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    act(() => services.deviceStatus.setState({ isOnline: true }));
    await advanceTime();

    expect(screen.getByLabelText(BUY_LABEL)).toBeEnabled();
  });
});

describe('Buy', () => {
  test('buys the selected plan', async () => {
    await renderUpgrade();

    fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));
    await pressButton('Buy Pro · $3.99 a month');

    expect(services.settingsStore.getSettings()).toMatchObject({ isPro: true, proPlan: 'monthly' });
  });

  test('starts one purchase after a double tap', async () => {
    await renderUpgrade();
    const buyButton = screen.getByLabelText(BUY_LABEL);

    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
    await advanceTime();

    expect(purchaseService.buyOffer).toHaveBeenCalledTimes(1);
  });

  test('reports a failure', async () => {
    purchaseService.buyOffer.mockRejectedValue(new Error('Payment declined'));
    await renderUpgrade();

    await pressButton(BUY_LABEL);

    expect(screen.getByText('The purchase didn’t go through. Try again.')).toBeOnTheScreen();
  });

  test('confirms that a cancellation cost nothing', async () => {
    purchaseService.buyOffer.mockResolvedValue({ status: 'cancelled' });
    await renderUpgrade();

    await pressButton(BUY_LABEL);

    expect(screen.getByText('Cancelled. You haven’t been charged.')).toBeOnTheScreen();
  });

  test('succeeds when the store approves a pending purchase', async () => {
    purchaseService.buyOffer.mockResolvedValue({ status: 'pending' });
    await renderUpgrade();
    await pressButton(BUY_LABEL);
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

    await act(async () => purchaseService.setEntitlement(buildEntitlement()));

    expect(screen.getByText('Welcome to Benchlight Pro')).toBeOnTheScreen();
  });
});

test('Restore says when the account has no plan', async () => {
  await renderUpgrade();

  await pressButton('Restore');

  expect(screen.getByText('This store account has no Pro plan to restore.')).toBeOnTheScreen();
});

test('lists AI summaries as a benefit', async () => {
  await renderUpgrade();

  expect(screen.getByText('AI summaries')).toBeOnTheScreen();
});

test('omits AI summaries in a build without a summary server', async () => {
  services.summaryService = null;

  await renderUpgrade();

  expect(screen.queryByText('AI summaries')).toBeNull();
});

test('shows the locked theme that opened it', async () => {
  await renderUpgrade('sunset');

  expect(screen.getByTestId('background-sunset')).toBeOnTheScreen();
});

test('Terms of Use opens the terms of the store', async () => {
  await renderUpgrade();

  fireEvent.press(screen.getByRole('link', { name: 'Terms of Use' }));

  expect(Linking.openURL).toHaveBeenLastCalledWith(purchaseService.termsUrl);
});

describe('Settings', () => {
  test('Manage opens the subscriptions page of the store', async () => {
    await renderApp(await createProTestServices(), paths.settings);

    await pressButton('Manage');

    expect(Linking.openURL).toHaveBeenLastCalledWith(purchaseService.managementUrl);
  });

  test('Restore purchases asks for a connection when offline', async () => {
    services.deviceStatus.setState({ isOnline: false });
    await renderApp(services, paths.settings);

    await pressButton('Restore purchases');

    expect(screen.getByText('Connect to the internet, then try again.')).toBeOnTheScreen();
  });
});
