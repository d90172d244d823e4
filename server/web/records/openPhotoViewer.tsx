import { render } from 'preact';

import type { Language } from '../common/language';
import { RECORD_TEXT } from './recordText';

/** Shows the photo that `link` leads to, with its caption, over the whole page. */
export function openPhotoViewer(link: HTMLAnchorElement, language: Language): void {
  const label = link.querySelector('img')?.alt ?? '';
  const dialog = document.createElement('dialog');
  dialog.className = 'photo-viewer';
  dialog.setAttribute('aria-label', label);
  render(
    <>
      <button class="button">{RECORD_TEXT[language].close}</button>
      <img src={link.href} alt={label} />
      <p>{link.nextElementSibling?.textContent}</p>
    </>,
    dialog,
  );
  dialog.addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}
