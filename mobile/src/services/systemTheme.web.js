/** Makes the browser's own scroll bars and pickers follow the user's choice: `system`, `light` or `dark`. */
export function applyTheme(choice) {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
