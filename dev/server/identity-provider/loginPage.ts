import {escape as escapeHtml} from 'es-toolkit/string';

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #f4f1ea; color: #20261f; font: 16px/1.4 system-ui, sans-serif; }
  header { padding: 20px 24px; background: #1f4d36; color: #fff; font: 600 22px Georgia, serif; }
  main { max-width: 420px; margin: 0 auto; padding: 24px; }
  form { display: grid; gap: 12px; }
  label { font-weight: 600; }
  input, button { min-width: 0; min-height: 48px; padding: 0 12px; border-radius: 4px; font: inherit; }
  input { border: 1px solid #6b7268; }
  button { border: 1px solid #1f4d36; background: #1f4d36; color: #fff; cursor: pointer; }
  button[name='cancel'] { background: none; color: #1f4d36; }
`;

export function renderLoginPage(schoolName: string, email: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Sign in – ${escapeHtml(schoolName)}</title>
  <link rel="icon" href="data:,">
  <style>${STYLES}</style>
  <header>${escapeHtml(schoolName)}</header>
  <main>
    <h1>Campus sign-in</h1>
    <p>This local page plays a school's own sign-in. It takes any email, with no password.</p>
    <form method="post">
      <label for="email">Campus email</label>
      <input id="email" name="email" type="email" value="${escapeHtml(email)}" required>
      <button>Continue to Pinnie</button>
      <button name="cancel" formnovalidate>Cancel</button>
    </form>
  </main>
</html>`;
}
