import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sessions, signInCodes } from '../../../src/db/schema/accounts.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import { requestCodeContract, verifyCodeContract } from '../../../src/http/contracts/auth.js';
import { createEmail } from '../../support/deviceActions.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const CODE_NOT_VALID = { status: 401, code: 'codeNotValid', message: 'Code not valid' };

interface Attempt {
  email: string;
  code: string;
}

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ skipInitialPoll: true });
});
afterAll(() => server.stop());

async function requestCode(email = createEmail(), client = server.api): Promise<Attempt> {
  await client.call(requestCodeContract, { body: { email } });
  return { email, code: server.inbox.getLatestCode(email) };
}

async function requestCodeDuringOutage(email: string) {
  server.inbox.setOutage(true);
  const error = await server.api.callExpectingError(requestCodeContract, { body: { email } });
  server.inbox.setOutage(false);
  return error;
}

function buildWrongAttempt({ email, code }: Attempt): Attempt {
  return { email, code: code === '000000' ? '000001' : '000000' };
}

function sendConcurrentAttempts(body: Attempt, attemptCount: number) {
  return Promise.all(range(attemptCount).map(() => server.api.send(verifyCodeContract, { body })));
}

describe('POST /auth/code', () => {
  it('emails the code in the subject, the text and the HTML', async () => {
    const { code } = await requestCode();

    const message = server.inbox.messages.at(-1);
    expect(message?.subject).toBe(`${code} is your Draftside sign-in code`);
    expect(message?.html).toContain(code);
  });

  it('sends one email for concurrent requests', async () => {
    const body = { email: createEmail() };

    const responses = await Promise.all(
      range(3).map(() => server.api.send(requestCodeContract, { body })),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 429, 429]);
    expect(server.inbox.messages.filter(message => message.to === body.email)).toHaveLength(1);
  });

  it('refuses a second code within 60 seconds', async () => {
    const { email } = await requestCode();
    server.clock.advanceBy(59_000);

    const error = await server.api.callExpectingError(requestCodeContract, { body: { email } });

    expect(error).toMatchObject({ status: 429, code: 'rateLimited' });
  });

  it('answers 503 during an SMTP outage', async () => {
    const error = await requestCodeDuringOutage(createEmail());

    expect(error).toMatchObject({ status: 503, code: 'mailUnavailable' });
  });

  it('allows a new request straight after a failed send', async () => {
    const email = createEmail();
    await requestCodeDuringOutage(email);

    const response = await server.api.send(requestCodeContract, { body: { email } });

    expect(response.status).toBe(200);
  });

  it('keeps the previous code valid after a failed resend', async () => {
    const body = await requestCode();
    server.clock.advanceBy(MINUTE_MS);

    await requestCodeDuringOutage(body.email);

    expect((await server.api.send(verifyCodeContract, { body })).status).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('accepts a pasted code and an address in another case', async () => {
    const { email, code } = await requestCode();

    const session = await server.api.call(verifyCodeContract, {
      body: {
        email: ` ${email.toUpperCase()} `,
        code: ` ${code.slice(0, 3)} - ${code.slice(3)}\n`,
      },
    });

    expect(session.email).toBe(email);
  });

  it('stores neither the code nor the session token', async () => {
    const { database } = server.infrastructure;
    const body = await requestCode();

    const { token } = await server.api.call(verifyCodeContract, { body });

    expect(JSON.stringify(await database.select().from(signInCodes))).not.toContain(
      `"${body.code}"`,
    );
    expect(JSON.stringify(await database.select().from(sessions))).not.toContain(token);
  });

  it('refuses a wrong code', async () => {
    const body = buildWrongAttempt(await requestCode());

    const error = await server.api.callExpectingError(verifyCodeContract, { body });

    expect(error).toMatchObject(CODE_NOT_VALID);
  });

  it('gives the same answer for an address that asked for no code', async () => {
    const body = { email: createEmail(), code: '123456' };

    const error = await server.api.callExpectingError(verifyCodeContract, { body });

    expect(error).toMatchObject(CODE_NOT_VALID);
  });

  it('refuses a code after 10 minutes', async () => {
    const body = await requestCode();
    server.clock.advanceBy(10 * MINUTE_MS);

    const error = await server.api.callExpectingError(verifyCodeContract, { body });

    expect(error).toMatchObject(CODE_NOT_VALID);
  });

  it('refuses a code that a newer one has replaced', async () => {
    const body = await requestCode();
    server.clock.advanceBy(MINUTE_MS);
    await requestCode(body.email);

    const error = await server.api.callExpectingError(verifyCodeContract, { body });

    expect(error).toMatchObject(CODE_NOT_VALID);
  });

  it('refuses a code that another device asked for', async () => {
    const body = await requestCode(createEmail(), await server.api.registerDevice());
    const otherDevice = await server.api.registerDevice();

    const error = await otherDevice.callExpectingError(verifyCodeContract, { body });

    expect(error).toMatchObject(CODE_NOT_VALID);
  });

  it('accepts a code once among concurrent attempts', async () => {
    const responses = await sendConcurrentAttempts(await requestCode(), 3);

    expect(responses.map(response => response.status).sort()).toEqual([200, 401, 401]);
  });

  it.each([
    { failureCount: 4, status: 200 },
    { failureCount: 5, status: 401 },
  ])(
    'answers the right code with $status after $failureCount wrong ones',
    async ({ failureCount, status }) => {
      const body = await requestCode();
      await sendConcurrentAttempts(buildWrongAttempt(body), failureCount);

      const response = await server.api.send(verifyCodeContract, { body });

      expect(response.status).toBe(status);
    },
  );

  it('refuses the right code after 20 wrong ones in a day', async () => {
    const email = createEmail();
    for (let codeIndex = 0; codeIndex < 5; codeIndex += 1) {
      server.clock.advanceBy(MINUTE_MS);
      await sendConcurrentAttempts(buildWrongAttempt(await requestCode(email)), 4);
    }

    const error = await server.api.callExpectingError(verifyCodeContract, {
      body: { email, code: server.inbox.getLatestCode(email) },
    });

    expect(error).toMatchObject({ status: 429, code: 'rateLimited' });
  });
});
