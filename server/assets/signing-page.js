import { postJson, RequestError } from './api-request.js';
import { SignaturePad } from './signature-pad.js';

const CONFLICT_STATUS = 409;
/** The share of the pad's width for a name that has to shrink. Slanted letters extend past their measured width. */
const FITTED_NAME_WIDTH_RATIO = 0.9;

const { token, signatureId } = getElement('#signing', HTMLElement).dataset;
const signForm = getElement('#sign-form', HTMLFormElement);
const declineForm = getElement('#decline-form', HTMLFormElement);
const codeForm = getElement('#code-form', HTMLFormElement);
const codeStatus = getElement('#code-status', HTMLElement);
const pad = new SignaturePad(getElement('#pad', SVGSVGElement));
const typedMark = getElement('#typed-mark', HTMLElement);
const typedNameInput = getElement('#typed-mark input', HTMLInputElement);

/**
 * What the e-mailed code confirms.
 * @type {{ action: 'sign' | 'decline', fields: object }}
 */
let decision;

signForm.addEventListener('change', showMarkInput);
signForm.addEventListener('input', () => showError(signForm, ''));
typedNameInput.addEventListener('input', fitTypedName);
document.fonts.addEventListener('loadingdone', fitTypedName);
new ResizeObserver(fitTypedName).observe(typedMark);
pad.element.addEventListener('pointerup', () => showError(signForm, ''));
signForm.addEventListener('submit', (event) => runFormAction(event, signForm, submitSignature));
declineForm.addEventListener('submit', (event) => runFormAction(event, declineForm, submitDecline));
codeForm.addEventListener('submit', (event) => runFormAction(event, codeForm, submitCode));
addClickListener('#resend-code', (event) => runFormAction(event, codeForm, resendCode));
addClickListener('#clear', () => pad.clearStrokes());
addClickListener('#show-decline', () => showForm(declineForm));
addClickListener('.back', () => showForm(signForm));
showMarkInput();

new IntersectionObserver(([panel]) => {
  getElement('#continue', HTMLElement).classList.toggle('invisible', panel?.isIntersecting);
}).observe(getElement('#panel', HTMLElement));

async function submitSignature() {
  const { markType, text, hasConsented } = getFormValues(signForm);
  const isDrawn = markType === 'drawn';
  if (isDrawn && pad.strokes.length === 0) return showError(signForm, 'Draw your signature, or choose Type.');
  if (!isDrawn && !String(text).trim()) return showError(signForm, 'Type your name.');
  if (!hasConsented) return showError(signForm, 'Tick the box to agree to sign electronically.');

  const mark = isDrawn ? { type: 'drawn', strokes: pad.strokes } : { type: 'typed', text };
  decision = { action: 'sign', fields: { mark, hasConsented: true } };
  await requestCode('Confirm and sign');
}

async function submitDecline() {
  decision = { action: 'decline', fields: getFormValues(declineForm) };
  await requestCode('Confirm and decline');
}

/** @param {string} confirmLabel */
async function requestCode(confirmLabel) {
  await postJson('/signing-codes', { token });
  getElement('#confirm', HTMLElement).textContent = confirmLabel;
  codeForm.reset();
  showForm(codeForm);
}

async function resendCode() {
  await postJson('/signing-codes', { token });
  codeStatus.textContent = 'We sent a new code.';
}

async function submitCode() {
  const link = { token, code: getFormValues(codeForm).code };
  await postJson(`/signatures/${signatureId}/${decision.action}`, { ...decision.fields, link });
  location.reload();
}

/**
 * @param {Event} event
 * @param {HTMLFormElement} form
 * @param {() => Promise<void>} runAction
 */
async function runFormAction(event, form, runAction) {
  event.preventDefault();
  if (form.hasAttribute('aria-busy')) return;
  form.setAttribute('aria-busy', 'true');
  showError(form, '');
  codeStatus.textContent = '';
  try {
    await runAction();
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    handleRequestError(form, error);
  } finally {
    form.removeAttribute('aria-busy');
  }
}

/**
 * @param {HTMLFormElement} form
 * @param {RequestError} error
 */
function handleRequestError(form, error) {
  // The request has closed, and the server renders the page that says why.
  if (error.status === CONFLICT_STATUS) return location.reload();

  const isMarkRejected = Object.keys(error.fieldErrors).some((fieldName) => fieldName.startsWith('mark'));
  if (isMarkRejected) showForm(signForm);
  showError(isMarkRejected ? signForm : form, error.message);
}

function showMarkInput() {
  const { markType } = getFormValues(signForm);
  getElement('#drawn-mark', HTMLElement).hidden = markType !== 'drawn';
  typedMark.hidden = markType !== 'typed';
}

/** Shrinks a name that is wider than the pad. `zoom` also applies to text that the browser has enlarged. */
function fitTypedName() {
  if (typedMark.hidden) return;
  typedNameInput.style.zoom = '1';
  const { clientWidth, scrollWidth } = typedNameInput;
  if (scrollWidth > clientWidth)
    typedNameInput.style.zoom = String((clientWidth / scrollWidth) * FITTED_NAME_WIDTH_RATIO);
}

/** @param {HTMLFormElement} visibleForm */
function showForm(visibleForm) {
  for (const form of [signForm, declineForm, codeForm]) form.hidden = form !== visibleForm;
  visibleForm.querySelector('h2')?.focus();
}

/**
 * @param {HTMLFormElement} form
 * @param {string} message
 */
function showError(form, message) {
  getElement(`#${form.id} .error`, HTMLElement).textContent = message;
}

/** @param {HTMLFormElement} form */
function getFormValues(form) {
  return Object.fromEntries(new FormData(form));
}

/**
 * @param {string} selector
 * @param {(event: Event) => unknown} listener
 */
function addClickListener(selector, listener) {
  for (const element of document.querySelectorAll(selector)) element.addEventListener('click', listener);
}

/**
 * @template {Element} TElement
 * @param {string} selector
 * @param {new () => TElement} elementClass
 * @returns {TElement}
 */
function getElement(selector, elementClass) {
  const element = document.querySelector(selector);
  if (!(element instanceof elementClass)) throw new Error(`selector ${selector} matches no ${elementClass.name}`);
  return element;
}
