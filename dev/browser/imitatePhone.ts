import { Appearance, TextInput } from 'react-native';

/** Removes the differences between react-native-web and a phone that the app would run into. */
export function imitatePhone(): void {
  // The bottom sheet's input calls this on blur, and react-native-web has only its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // react-native-web lacks this, and a browser has no native dialogs to restyle.
  Object.assign(Appearance, { setColorScheme: () => undefined });

  // A browser scrolls even a clipped container to reveal a focused element.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      // Any assignment would also cancel a horizontal scroll animation.
      if (!(target instanceof HTMLElement) || target.scrollTop === 0) return;
      if (getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
    },
    { capture: true },
  );

  const style = document.createElement('style');
  style.textContent = `
    /* A covered screen is not drawn but keeps its size, without which a list would mount every row. */
    [aria-hidden='true'][style*='display: none'] {
      display: flex !important;
      visibility: hidden;
      content-visibility: hidden;
    }
    #root { overflow: clip; }
    div:has(+ input[role=switch]) { background-color: white !important; }
  `;
  document.head.append(style);
}
