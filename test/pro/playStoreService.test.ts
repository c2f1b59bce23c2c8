import { PRO_PRODUCT_IDS } from '@/models/purchases';
import { PURCHASE_STATES, RESPONSE_CODES } from '@/modules/store-billing/playBillingModule';
import { createPlayStoreService } from '@/platform/purchases/createPlayStoreService';
import { createEmitter } from '@/utils/createEmitter';

const OK = { responseCode: RESPONSE_CODES.ok, debugMessage: '' };
const UNAVAILABLE = { responseCode: 2, debugMessage: 'Service unavailable' };

const RECURRING_PHASE = {
  formattedPrice: '£21.99',
  priceAmountMicros: 21_990_000,
  priceCurrencyCode: 'GBP',
  billingPeriod: 'P1Y',
};
const BASE_PLAN = { offerId: null, offerToken: 'base', pricingPhases: [RECURRING_PHASE] };
const PURCHASE = {
  productIds: [PRO_PRODUCT_IDS.yearly],
  purchaseToken: 'purchase-token',
  purchaseState: PURCHASE_STATES.purchased,
  isAcknowledged: false,
  isAutoRenewing: true,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: PURCHASE_STATES.pending };

let billing;
let service;
let flowResult;

function addIntroductoryOffer(priceAmountMicros) {
  const firstPhase = { ...RECURRING_PHASE, priceAmountMicros, billingPeriod: 'P7D' };
  const offer = {
    offerId: 'intro',
    offerToken: 'intro',
    pricingPhases: [firstPhase, RECURRING_PHASE],
  };
  const products = [{ productId: PRO_PRODUCT_IDS.yearly, offers: [offer, BASE_PLAN] }];
  billing.queryProductDetails.mockResolvedValue({ ...OK, products });
}

beforeEach(() => {
  const updateEvents = createEmitter();
  const products = [{ productId: PRO_PRODUCT_IDS.yearly, offers: [BASE_PLAN] }];
  flowResult = { ...OK, purchases: [PURCHASE] };
  billing = {
    isReady: () => false,
    startConnection: jest.fn(async () => OK),
    queryProductDetails: jest.fn(async () => ({ ...OK, products })),
    queryPurchases: jest.fn(async () => ({ ...OK, purchases: [] })),
    acknowledgePurchase: jest.fn(async () => OK),
    launchBillingFlow: jest.fn(async () => {
      setImmediate(() => updateEvents.emit(flowResult));
      return OK;
    }),
    addListener: (_eventName, listener) => ({ remove: updateEvents.subscribe(listener) }),
  };
  service = createPlayStoreService(billing);
});

describe('the connection', () => {
  test('is shared by concurrent calls', async () => {
    await Promise.all([service.getOffers(), service.getEntitlement()]);

    expect(billing.startConnection).toHaveBeenCalledTimes(1);
  });

  test('starts again after a failure', async () => {
    billing.startConnection.mockResolvedValueOnce(UNAVAILABLE);
    await expect(service.getOffers()).rejects.toThrow('startConnection failed');

    expect(await service.getOffers()).toHaveLength(1);
  });
});

test('offers a free trial with the recurring price', async () => {
  addIntroductoryOffer(0);

  expect(await service.getOffers()).toMatchObject([
    { displayPrice: '£21.99', price: 21.99, freeTrial: { unit: 'day', count: 7 } },
  ]);
});

describe('buyOffer', () => {
  test.each([
    ['the trial that it offered', 0, 'intro'],
    ['the base plan instead of a paid introductory offer', 990_000, 'base'],
  ])('buys %s', async (_title, priceAmountMicros, expectedToken) => {
    addIntroductoryOffer(priceAmountMicros);

    await service.buyOffer('yearly');

    expect(billing.launchBillingFlow).toHaveBeenCalledWith(PRO_PRODUCT_IDS.yearly, expectedToken);
  });

  test('acknowledges the purchase', async () => {
    await service.buyOffer('yearly');

    expect(billing.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  test('grants the purchase when its acknowledgement fails', async () => {
    billing.acknowledgePurchase.mockResolvedValue(UNAVAILABLE);

    expect(await service.buyOffer('yearly')).toMatchObject({ status: 'subscribed' });
  });

  test('reports a pending purchase', async () => {
    flowResult = { ...OK, purchases: [PENDING_PURCHASE] };

    expect(await service.buyOffer('yearly')).toEqual({ status: 'pending' });
  });

  test('reports a dismissed sheet as cancelled', async () => {
    flowResult = { responseCode: RESPONSE_CODES.userCanceled, purchases: [] };

    expect(await service.buyOffer('yearly')).toEqual({ status: 'cancelled' });
  });

  test('rejects when the sheet does not open', async () => {
    billing.launchBillingFlow.mockResolvedValue(UNAVAILABLE);

    await expect(service.buyOffer('yearly')).rejects.toThrow('launchBillingFlow failed');
  });

  test('returns the existing plan instead of selling a second one', async () => {
    billing.queryPurchases.mockResolvedValue({ ...OK, purchases: [PURCHASE] });

    expect(await service.buyOffer('monthly')).toMatchObject({ entitlement: { plan: 'yearly' } });
  });

  test('queries again when Play reports that the product is already owned', async () => {
    flowResult = { responseCode: RESPONSE_CODES.itemAlreadyOwned, purchases: [] };
    billing.queryPurchases
      .mockResolvedValueOnce({ ...OK, purchases: [] })
      .mockResolvedValueOnce({ ...OK, purchases: [PURCHASE] });

    expect(await service.buyOffer('yearly')).toMatchObject({ status: 'subscribed' });
  });
});

describe('getEntitlement', () => {
  test('returns the purchase token as the proof', async () => {
    billing.queryPurchases.mockResolvedValue({ ...OK, purchases: [PURCHASE] });

    const { proof } = await service.getEntitlement();

    expect(proof).toEqual({ store: 'playStore', purchaseToken: 'purchase-token' });
  });

  test('rejects on a failed query instead of reporting no subscription', async () => {
    billing.queryPurchases.mockResolvedValue({ ...UNAVAILABLE, purchases: [] });

    await expect(service.getEntitlement()).rejects.toThrow('queryPurchases failed');
  });

  test('acknowledges only a completed purchase that still needs it', async () => {
    const purchases = [
      { ...PENDING_PURCHASE, purchaseToken: 'pending' },
      { ...PURCHASE, purchaseToken: 'acknowledged', isAcknowledged: true },
      PURCHASE,
    ];
    billing.queryPurchases.mockResolvedValue({ ...OK, purchases });

    await service.getEntitlement();

    expect(billing.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
  });
});
