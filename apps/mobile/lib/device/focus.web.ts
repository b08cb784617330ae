export function moveFocusInto(view: HTMLElement) {
  if (!view.contains(document.activeElement))
    view.querySelector<HTMLElement>('[tabindex="0"]')?.focus({ preventScroll: true });
}
