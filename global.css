@tailwind base;
@tailwind components;
@tailwind utilities;

/* Element selectors apply only in the browser. */
@layer base {
  html {
    background: theme('colors.background');
    color-scheme: dark;
    scrollbar-color: theme('colors.raised') transparent;
    -webkit-font-smoothing: antialiased;
  }

  :focus-visible {
    outline: 2px solid theme('colors.accent');
    outline-offset: -2px;
  }
}
