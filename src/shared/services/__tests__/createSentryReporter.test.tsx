import * as Sentry from '@sentry/react-native';
import { AxiosError, AxiosHeaders } from 'axios';

import { ApiError } from '~/shared/api';

import { createSentryReporter } from '../native/createSentryReporter';

const DSN = 'https://publickey@sentry.example.com/1';
const CUSTOMER_DATA = ['रमेश पाटील', 'Ramesh', '9876543210', '7654321', 'secret-access-token'];

const fetchMock = jest.fn();

function createFailedPushError(): AxiosError {
  const data = JSON.stringify({ name: 'रमेश पाटील', phone: '+919876543210', totalPaise: 7654321 });
  const config = {
    url: '/sync/push',
    data,
    headers: new AxiosHeaders({ Authorization: 'Bearer secret-access-token' }),
  };
  const response = { status: 500, statusText: '', headers: {}, data, config };
  return new AxiosError(
    'Request failed with status code 500',
    'ERR_BAD_RESPONSE',
    config,
    {},
    response
  );
}

/** Returns the bodies that the real SDK posts to Sentry. */
async function captureEnvelopes(error: unknown): Promise<string> {
  const reporter = createSentryReporter(DSN);
  Sentry.addBreadcrumb({ category: 'touch', message: 'Ramesh 9876543210' });
  reporter.captureException(error);
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => request.body).join('\n');
}

function listLeaks(envelopes: string): string[] {
  return CUSTOMER_DATA.filter((value) => envelopes.includes(value));
}

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
  globalThis.fetch = fetchMock;
});

afterEach(() => Sentry.close());

test('the event of a failed sync holds its cause and no name, phone, amount or token', async () => {
  const envelopes = await captureEnvelopes(createFailedPushError());

  expect(envelopes).toContain('Request failed with status code 500');
  expect(listLeaks(envelopes)).toEqual([]);
});

test('the event of an ApiError keeps its route and code', async () => {
  const error = new ApiError('POST /sync/push', 'service_unavailable', { status: 503 });

  expect(await captureEnvelopes(error)).toContain('/sync/push failed: code=service_unavailable');
});

test('a message that quotes a record is removed, also from the cause', async () => {
  const error = new TypeError('Invalid customer Ramesh', { cause: new Error('Owes 7654321') });

  const envelopes = await captureEnvelopes(error);

  expect(envelopes).toContain('TypeError');
  expect(listLeaks(envelopes)).toEqual([]);
});

test('a thrown record is not serialised into the event', async () => {
  const envelopes = await captureEnvelopes({ name: 'Ramesh', phone: '9876543210' });

  expect(envelopes).toContain('"exception"');
  expect(listLeaks(envelopes)).toEqual([]);
});

test('an unreachable Sentry does not reach the caller', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(captureEnvelopes(createFailedPushError())).resolves.toContain('"exception"');
});

test('nothing is sent without a DSN', async () => {
  createSentryReporter(undefined).captureException(createFailedPushError());
  await Sentry.flush();

  expect(fetchMock).not.toHaveBeenCalled();
});
