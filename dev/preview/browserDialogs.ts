import type { Dialogs } from '../../src/device/Device';
import type { Chooser } from '../testLogin';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  css: string,
  text = '',
): HTMLElementTagNameMap[Tag] {
  const node = document.createElement(tag);
  node.style.cssText = css;
  node.textContent = text;
  return node;
}

// React Native's Alert does nothing in a browser.
const ask: Chooser = (title, message, labels) =>
  new Promise((resolve) => {
    const dialog = element(
      'dialog',
      'width: 260px; border: 0; border-radius: 14px; font: 15px system-ui',
    );
    dialog.append(
      element('h3', 'margin: 0', title),
      element('p', 'overflow-wrap: anywhere', message),
    );
    for (const label of labels) {
      const button = element(
        'button',
        'width: 100%; min-height: 44px; margin-top: 8px; font: inherit',
        label,
      );
      button.onclick = () => {
        resolve(label);
        dialog.close();
      };
      dialog.append(button);
    }
    dialog.onclose = () => {
      dialog.remove();
      resolve(null);
    };
    document.body.append(dialog);
    dialog.showModal();
  });

export const choose: Chooser = async (title, message, labels) => {
  const chosen = await ask(title, message, [...labels, 'Cancel']);
  return labels.find((label) => label === chosen) ?? null;
};

export const dialogs: Dialogs = {
  confirm: async ({ title, message, confirmLabel, cancelLabel }) =>
    (await ask(title, message, [confirmLabel, cancelLabel])) === confirmLabel,
  alert: (title, message) => void ask(title, message, ['OK']),
};
