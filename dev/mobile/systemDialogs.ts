import { DEMO_PIN } from './demoPin';
import { getElement } from './getElement';

function createDialog(templateId: string): HTMLDialogElement {
  const { content } = getElement(document, `#${templateId}`, HTMLTemplateElement);
  return getElement(document.importNode(content, true), 'dialog', HTMLDialogElement);
}

/** Resolves to the value of the button that closed `dialog`. */
function showDialog(dialog: HTMLDialogElement): Promise<string> {
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

/** Stands in for the system's PIN or biometric prompt. */
export async function requestPin(promptText: string): Promise<boolean> {
  const dialog = createDialog('pin-dialog');
  const input = getElement(dialog, 'input', HTMLInputElement);
  const hint = getElement(dialog, '#pin-hint', HTMLElement);
  getElement(dialog, '#pin-reason', HTMLElement).textContent = promptText;
  hint.textContent = `The demo PIN is ${DEMO_PIN}.`;
  getElement(dialog, '[value=cancel]', HTMLButtonElement).addEventListener('click', () => dialog.close());
  dialog.addEventListener('submit', (event) => {
    if (input.value === DEMO_PIN) return;
    event.preventDefault();
    hint.textContent = `Wrong PIN. The demo PIN is ${DEMO_PIN}.`;
    input.value = '';
    input.focus();
  });
  return (await showDialog(dialog)) === 'confirm';
}

export async function openSystemSettings(): Promise<void> {
  await showDialog(createDialog('settings-dialog'));
}
