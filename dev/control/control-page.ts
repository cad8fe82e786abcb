import type { ControlAction, ControlSection } from './control-actions';

function renderSection({ title, actions }: ControlSection): string {
  const buttons = actions.map(
    ({ label }) => `<button name="action" value="${label}">${label}</button>`,
  );
  return `<fieldset><legend>${title}</legend>${buttons.join('')}</fieldset>`;
}

/** All text comes from `sections`, which are constants, so nothing needs escaping. */
export function renderControlPage(
  sections: ControlSection[],
  finishedAction?: ControlAction,
): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark light">
<link rel="icon" href="data:,">
<title>Letterdone controls</title>
<style>
  body { max-width: 40rem; margin: auto; padding: 1rem; font-family: system-ui, sans-serif }
  fieldset { display: flex; flex-wrap: wrap; gap: 0.5rem; margin: 1rem 0; border: 1px solid GrayText; border-radius: 0.75rem }
  button { min-height: 44px; padding: 0 1rem; font: inherit }
</style>
<h1>Letterdone controls</h1>
<p>These buttons act on the stand-ins, for the demo user. <a href="/sign-in">Open the app</a></p>
<p role="status"><strong>${finishedAction ? `Done: ${finishedAction.label}` : '&nbsp;'}</strong></p>
<form method="post" action="/">${sections.map(renderSection).join('\n')}</form>
</html>`;
}
