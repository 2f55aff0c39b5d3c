/* global document */

const REQUEST_TIMEOUT_MS = 20_000;

const errorMessages = JSON.parse(document.querySelector('[data-errors]').dataset.errors);
const phoneInput = document.querySelector('#phone');
const codeInput = document.querySelector('#code');
const answerInput = document.querySelector('#answer');
const numberFormat = new Intl.NumberFormat(document.documentElement.lang);

let confirmationToken;

/** Throws an error whose message is the API's error code, and whose cause is the response body. */
async function postJson(path, body) {
  const response = await fetch(path, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'accept-language': document.documentElement.lang,
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.fieldErrors?.phone ? 'INVALID_PHONE' : result.code, { cause: result });
  }
  return result;
}

function showError(input, message) {
  input.form.querySelector('[role=alert]').textContent = message;
  input.setAttribute('aria-invalid', String(message !== ''));
}

function registerSubmitHandler(input, sendRequest) {
  const button = input.form.querySelector('button');
  input.form.addEventListener('submit', async (event) => {
    event.preventDefault();
    button.disabled = true;
    showError(input, '');
    try {
      await sendRequest();
    } catch (error) {
      showError(input, errorMessages[error.message] ?? errorMessages.SERVICE_UNAVAILABLE);
      input.focus();
    } finally {
      button.disabled = false;
    }
  });
}

async function requestCode() {
  await postJson('/account-deletion/request-code', { phone: phoneInput.value });
  const button = phoneInput.form.querySelector('button');
  button.textContent = button.dataset.resendLabel;
  button.className = 'secondary';
  showError(codeInput, '');
  answerInput.form.hidden = true;
  codeInput.form.hidden = false;
  codeInput.value = '';
  codeInput.focus();
}

async function submitCode() {
  const request = { phone: phoneInput.value, code: codeInput.value };
  try {
    showResult(await postJson('/account-deletion/confirm', request));
  } catch (error) {
    if (error.message !== 'ACCOUNT_CONFIRMATION_REQUIRED') {
      throw error;
    }
    confirmationToken = error.cause.params.confirmationToken;
    showError(answerInput, '');
    codeInput.form.hidden = true;
    answerInput.form.hidden = false;
    answerInput.focus();
  }
}

async function submitAnswer() {
  const answer = answerInput.value.trim();
  if (answer === '') {
    throw new Error('INVALID_ANSWER');
  }
  showResult(await postJson('/account-deletion/confirm-account', { confirmationToken, answer }));
}

function showResult(summary) {
  for (const row of document.querySelectorAll('[data-amount]')) {
    const amountKrw = summary[row.dataset.amount];
    row.hidden = amountKrw === 0;
    row.querySelector('span').textContent = numberFormat.format(amountKrw);
  }
  const result = document.querySelector('#result');
  document.querySelector('#request').remove();
  result.hidden = false;
  result.focus();
}

registerSubmitHandler(phoneInput, requestCode);
registerSubmitHandler(codeInput, submitCode);
registerSubmitHandler(answerInput, submitAnswer);
