const MESSAGE_BY_ERROR_CODE = {
  invalidRequest: 'Enter an email address, like you@example.com',
  codeNotValid: 'Code not valid',
  rateLimited: 'Too many attempts. Try again later.',
  mailUnavailable: 'We couldn’t send the email. Try again in a few minutes.',
  sessionExpired: 'That code has been used. Start again.',
};
const DEFAULT_ERROR_MESSAGE = 'Can’t reach Draftside. Try again in a moment.';

const emailForm = document.getElementById('email-form');
const emailInput = document.getElementById('email');
const codeForm = document.getElementById('code-form');
const codeInput = document.getElementById('code');
const confirmation = document.getElementById('confirmation');

/** A code works once, so the session is kept for another attempt at a failed deletion. */
let session;

async function sendRequest(method, path, body) {
  const response = await fetch(`..${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.message, { cause: result.code });
  }
  return result;
}

function addSubmitListener(form, submitForm) {
  const button = form.querySelector('button');
  const errorText = form.querySelector('[role="alert"]');

  form.addEventListener('submit', async event => {
    event.preventDefault();
    button.disabled = true;
    errorText.textContent = '';
    try {
      await submitForm();
    } catch (error) {
      errorText.textContent = MESSAGE_BY_ERROR_CODE[error.cause] ?? DEFAULT_ERROR_MESSAGE;
    }
    button.disabled = false;
  });
}

addSubmitListener(emailForm, async () => {
  await sendRequest('POST', '/auth/code', { email: emailInput.value });
  emailForm.hidden = true;
  codeForm.hidden = false;
  codeInput.focus();
});

addSubmitListener(codeForm, async () => {
  session ??= await sendRequest('POST', '/auth/verify', {
    email: emailInput.value,
    code: codeInput.value,
  });
  await sendRequest('DELETE', '/account');
  codeForm.hidden = true;
  confirmation.hidden = false;
  confirmation.focus();
});
