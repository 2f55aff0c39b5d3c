/* global document */

const REQUEST_TIMEOUT_MS = 20_000;

const errorMessages = JSON.parse(document.querySelector('[data-errors]').dataset.errors);
const phoneInput = document.querySelector('#phone');
const codeInput = document.querySelector('#code');
const numberFormat = new Intl.NumberFormat(document.documentElement.lang);

/** Throws an error whose message is the API's error code. */
async function postJson(path, body) {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.fieldErrors?.phone ? 'INVALID_PHONE' : result.code);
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
  codeInput.form.hidden = false;
  codeInput.value = '';
  codeInput.focus();
}

async function confirmDeletion() {
  const summary = await postJson('/account-deletion/confirm', {
    phone: phoneInput.value,
    code: codeInput.value,
  });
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
registerSubmitHandler(codeInput, confirmDeletion);
